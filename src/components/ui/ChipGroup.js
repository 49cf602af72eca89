import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import { layout } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theming';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Selectable } from './Selectable';
import { Text } from './Text';

function Chip({ label, icon, isSelected, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'secondaryText';
  return (
    <Selectable
      isSelected={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...props}
    >
      {icon && <Icon name={isSelected ? icon : `${icon}-outline`} size={16} color={color} />}
      <Text variant="label" color={color} style={layout.shrink}>
        {label}
      </Text>
    </Selectable>
  );
}

/**
 * Chooses one of a few short `options`, `[{value, label, icon?}]`. The chips wrap, or with
 * `isSingleRow` scroll from edge to edge of a Card, starting at the selected one.
 */
export function ChipGroup({ ref, label, hint, error, options, value, onChange, isSingleRow }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);

  function scrollToChip({ nativeEvent }) {
    const x = Math.max(nativeEvent.layout.x - SPACING.xl, 0);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  const [initialValue] = useState(value);
  const chips = (
    <View role="radiogroup" aria-label={label} style={[layout.wrap, isSingleRow && styles.row]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={option.value === initialValue ? scrollToChip : undefined}
        />
      ))}
    </View>
  );

  return (
    <FieldFrame ref={ref} label={label} hint={hint} error={error}>
      {isSingleRow ? (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={layout.gutter}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { marginHorizontal: -SPACING.lg },
  row: { flexWrap: 'nowrap' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
