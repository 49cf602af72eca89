import { CONTROL_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../styles/theming';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: 'onFilled', gradient: 'primary' },
  danger: { color: 'onFilled', gradient: 'danger' },
  tinted: { color: 'accent' },
  dangerTinted: { color: 'danger' },
  outlined: { color: 'text' },
  dashed: { color: 'accent' },
  link: { color: 'accent' },
  hero: { color: 'heroButtonText' },
};

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const { color, gradient } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
      {...props}
    >
      {gradient && <GradientFill name={gradient} />}
      {isLoading && <Spinner color={color} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Text variant={isCompact ? 'label' : 'title'} color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
  compact: { minHeight: MIN_TARGET_SIZE, borderRadius: MIN_TARGET_SIZE / 2 },
  label: { flexShrink: 1, textAlign: 'center' },
  tinted: { backgroundColor: colors.accentTint, borderWidth: 1, borderColor: colors.accentBorder },
  dangerTinted: { backgroundColor: colors.dangerTint },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  link: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 0, borderRadius: 0 },
  hero: { backgroundColor: colors.onHero },
}));
