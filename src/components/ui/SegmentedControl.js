import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { layout } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theming';
import { FieldFrame } from './FieldFrame';
import { Selectable } from './Selectable';
import { Text } from './Text';
import { useIsTextLarge } from './useIsTextLarge';

/** Chooses one of two or three `options`, `[{value, label}]`. */
export function SegmentedControl({ ref, label, hint, options, value, onChange }) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <FieldFrame ref={ref} label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={[styles.track, !isTextLarge && styles.row]}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Selectable
              key={option.value}
              isSelected={isSelected}
              onPress={() => onChange(option.value)}
              style={[layout.center, styles.segment, isSelected && styles.selected]}
            >
              <Text variant="title" color={isSelected ? 'accent' : 'secondaryText'}>
                {option.label}
              </Text>
            </Selectable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    padding: SPACING.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accentBorder },
}));
