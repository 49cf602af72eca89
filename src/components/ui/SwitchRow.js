import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../styles/theming';
import { RowContent } from './List';
import { Selectable } from './Selectable';

const THUMB_TRAVEL = 20;

function SwitchTrack({ isOn }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/** A row that is one switch, so that its label is part of the touch target. */
export function SwitchRow({ icon, label, hint, value, onChange, disabled }) {
  const styles = useStyles();
  return (
    <Selectable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      isSelected={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent
        icon={icon}
        title={label}
        subtitle={hint}
        trailing={<SwitchTrack isOn={value} />}
      />
    </Selectable>
  );
}

const useStyles = createThemedStyles(({ colors, gradients }) => ({
  row: { justifyContent: 'center', paddingVertical: SPACING.md },
  track: { width: 52, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: gradients.primary[0] },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.pill, backgroundColor: colors.onFilled },
}));
