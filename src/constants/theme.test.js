import { THEMES } from './theme';

// Relative luminance and contrast ratio, as WCAG 2 defines them.
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colorPair) {
  const luminances = colorPair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

describe.each(Object.values(THEMES))('the $name theme', ({ colors, gradients, personColors }) => {
  const tones = ['accent', 'success', 'warning', 'danger', 'neutral'];
  const tints = tones.map((tone) => colors[`${tone}Tint`]);
  const surfaces = [colors.surface, colors.field, ...gradients.backdrop];

  it.each([
    ['text', listPairs([colors.text, colors.secondaryText], [...surfaces, ...tints, colors.glow])],
    [
      'toned text',
      listPairs(
        tones.map((tone) => colors[tone]),
        surfaces,
      ),
    ],
    ['badges', tones.map((tone, index) => [colors[tone], tints[index]])],
    ['placeholders', [[colors.placeholder, colors.field]]],
    ['filled buttons', listPairs([colors.onFilled], [...gradients.primary, ...gradients.danger])],
    [
      'hero text',
      listPairs([colors.onHero, colors.onHeroSecondary], [...gradients.hero, ...gradients.brand]),
    ],
    ['avatars', listPairs([colors.onAccent], personColors)],
  ])('gives %s a contrast of at least 4.5', (name, colorPairs) => {
    expect(colorPairs.filter((colorPair) => calculateContrast(colorPair) < 4.5)).toEqual([]);
  });
});
