import { MIN_TARGET_SIZE, RADIUS } from '../../constants/theme';
import { layout } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theming';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { surface: 'text', primary: 'onFilled', plain: 'secondaryText' };

export function IconButton({ icon, label, variant = 'surface', style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[layout.center, styles.button, styles[variant], style]}
      {...props}
    >
      {variant === 'primary' && <GradientFill name="primary" />}
      <Icon name={icon} size={variant === 'primary' ? 26 : 22} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.cardBorder },
}));
