export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { tile: 13, field: 16, button: 18, card: 22, hero: 24, sheet: 28, pill: 999 };

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 54;
export const MAX_CONTENT_WIDTH = 640;
export const MAX_FONT_SCALE = 2;
// As on iOS and Android, the largest titles grow less, so that a long word still fits a line.
export const MAX_TITLE_FONT_SCALE = 1.6;
// Headers, banners and footers do not scroll, so their text grows less than the content's.
export const MAX_PINNED_FONT_SCALE = 1.3;

export const TYPOGRAPHY = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5 },
  headline: { fontSize: 23, lineHeight: 29, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  badge: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
};

// Each tone (accent, success, warning, danger, neutral) has an opaque `<tone>Tint`, so that text
// on a tint has the same contrast over a card and over the backdrop.
const lightTheme = {
  name: 'light',
  colors: {
    background: '#EEF4FC',
    glow: '#C5D8F0',
    surface: '#FFFFFF',
    field: '#F2F6FC',
    track: '#E3EBF5',
    cardBorder: '#FFFFFF',
    divider: '#E3EBF5',
    controlBorder: '#C9D5E5',
    outline: '#7F8DA3',
    text: '#0C1A30',
    secondaryText: '#4A5A73',
    placeholder: '#62718A',
    accent: '#1A4C8A',
    accentTint: '#E1EAF5',
    accentBorder: '#9DB5D4',
    success: '#166B3C',
    successTint: '#DEF2E6',
    warning: '#82500F',
    warningTint: '#FCF0DC',
    danger: '#B92B36',
    dangerTint: '#FBE8EA',
    neutral: '#4A5A73',
    neutralTint: '#E3EBF5',
    onAccent: '#FFFFFF',
    onFilled: '#FFFFFF',
    onHero: '#FFFFFF',
    onHeroSecondary: '#E6EFFA',
    heroAccent: '#FFFFFF',
    heroTrack: 'rgba(255, 255, 255, 0.22)',
    heroBorder: '#1F5190',
    heroButtonText: '#0C1A30',
    brandLeaf: '#FFB454',
    brandGlow: '#2B538C',
    paper: '#FFFFFF',
    scrim: 'rgba(12, 26, 48, 0.5)',
    scrollEdge: 'rgba(26, 76, 138, 0.2)',
  },
  gradients: {
    backdrop: ['#EEF4FC', '#DDE8F6'],
    primary: ['#2C68B0', '#1B4A86'],
    danger: ['#C4323D', '#A82430'],
    hero: ['#2C68B0', '#143A69'],
    brand: ['#102C52', '#20569A'],
    scrollEdge: ['rgba(26, 76, 138, 0.12)', 'rgba(26, 76, 138, 0)'],
  },
  personColors: [
    '#2468BE',
    '#C4501F',
    '#12805A',
    '#7A4FC2',
    '#B83B78',
    '#8A6508',
    '#0E7490',
    '#5B7412',
  ],
  shadows: {
    card: '0 6px 18px rgba(26, 76, 138, 0.08)',
    raised: '0 8px 28px rgba(12, 26, 48, 0.16)',
  },
};

const darkTheme = {
  name: 'dark',
  colors: {
    background: '#0B0908',
    glow: '#43190B',
    surface: '#141211',
    field: '#0C0B0A',
    track: '#2A2624',
    cardBorder: '#2A2624',
    divider: '#2A2624',
    controlBorder: '#3B3633',
    outline: '#77706A',
    text: '#F6F3F0',
    secondaryText: '#ABA39C',
    placeholder: '#8E867F',
    accent: '#FF9A6E',
    accentTint: '#39241B',
    accentBorder: '#73442F',
    success: '#72DDA2',
    successTint: '#1B2E22',
    warning: '#FFC980',
    warningTint: '#30220F',
    danger: '#FF8585',
    dangerTint: '#381C1C',
    neutral: '#C4BDB6',
    neutralTint: '#2A2624',
    onAccent: '#0B0908',
    onFilled: '#FFFFFF',
    onHero: '#FFFFFF',
    onHeroSecondary: '#D9D1CA',
    heroAccent: '#FF9A6E',
    heroTrack: 'rgba(255, 255, 255, 0.18)',
    heroBorder: '#3A2E28',
    heroButtonText: '#0B0908',
    brandLeaf: '#FF9A6E',
    brandGlow: '#6B270E',
    paper: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.7)',
    scrollEdge: 'rgba(255, 255, 255, 0.14)',
  },
  gradients: {
    backdrop: ['#0B0908', '#040303'],
    primary: ['#CB4413', '#AD330A'],
    danger: ['#C4323D', '#A82430'],
    hero: ['#2A1A13', '#131010'],
    brand: ['#43190B', '#0B0908'],
    scrollEdge: ['rgba(0, 0, 0, 0.6)', 'rgba(0, 0, 0, 0)'],
  },
  personColors: [
    '#6BA8F2',
    '#F58E5F',
    '#4CC79A',
    '#B595F0',
    '#EE86B8',
    '#E3BC52',
    '#5CCBE3',
    '#B0CF5E',
  ],
  shadows: {
    card: '0 6px 18px rgba(0, 0, 0, 0.3)',
    raised: '0 8px 28px rgba(0, 0, 0, 0.6)',
  },
};

export const THEMES = { light: lightTheme, dark: darkTheme };
