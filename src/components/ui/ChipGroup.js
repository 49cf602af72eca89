import { View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import { layout } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theming';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Selectable } from './Selectable';
import { Text } from './Text';

function Chip({ label, icon, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'secondaryText';
  return (
    <Selectable
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={isSelected ? icon : `${icon}-outline`} size={16} color={color} />}
      <Text variant="label" color={color} style={layout.shrink}>
        {label}
      </Text>
    </Selectable>
  );
}

/** Chooses one of a few short `options`, `[{value, label, icon?}]`. */
export function ChipGroup({ ref, label, hint, error, options, value, onChange }) {
  return (
    <FieldFrame ref={ref} label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
