import { ActivityIndicator } from 'react-native';

import { createThemedStyles, selectStyles, useTheme } from '../theme';
import { MIN_TARGET_SIZE } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  neutral: 'text',
  plain: 'primary',
  destructive: 'errorText',
};

/** `variant` is 'primary', 'secondary', 'neutral', 'plain' or 'destructive'. */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  disabled,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[selectStyles(styles, 'button', variant, { compact: isCompact }), style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />
      )}
      <AppText variant={isCompact ? 'labelStrong' : 'subtitle'} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.md, gap: 6 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.tint },
  neutral: { borderWidth: 1, borderColor: colors.border },
  destructive: { backgroundColor: colors.errorTint },
  label: { flexShrink: 1, textAlign: 'center' },
}));

export default Button;
