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

/** A switch whose `label` is spoken only. `children` replace the bare track. */
export function Switch({ label, hint, value, onChange, disabled, style, children }) {
  const styles = useStyles();
  return (
    <Selectable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      isSelected={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.target, style]}
    >
      {children ?? <SwitchTrack isOn={value} />}
    </Selectable>
  );
}

/** A row that is one switch, so that its label is part of the touch target. */
export function SwitchRow({ icon, ...props }) {
  const styles = useStyles();
  return (
    <Switch style={styles.row} {...props}>
      <RowContent
        icon={icon}
        title={props.label}
        subtitle={props.hint}
        trailing={<SwitchTrack isOn={props.value} />}
      />
    </Switch>
  );
}

const useStyles = createThemedStyles(({ colors, gradients }) => ({
  target: { justifyContent: 'center' },
  row: { paddingVertical: SPACING.md },
  track: { width: 52, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: gradients.primary[0] },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.pill, backgroundColor: colors.onFilled },
}));
