import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { MIN_TARGET_SIZE } from '../theme/tokens';
import AlertText from './AlertText';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const APPEARANCES = {
  info: { icon: 'information-circle', iconColor: 'primary', textColor: 'text' },
  success: { icon: 'checkmark-circle', iconColor: 'success', textColor: 'successText' },
  warning: { icon: 'warning', iconColor: 'warning', textColor: 'warningText' },
  error: { icon: 'alert-circle', iconColor: 'error', textColor: 'errorText' },
};

/** An inline notice. `tone` is 'info', 'success', 'warning' or 'error'. */
const Banner = ({ tone = 'info', message, actionLabel, onAction }) => {
  const styles = useStyles();
  const { icon, iconColor, textColor } = APPEARANCES[tone];
  return (
    <View style={[styles.banner, styles[tone]]}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.content}>
        {tone === 'error' ? (
          <AlertText variant="detail" message={message} />
        ) : (
          <AppText variant="detail" color={textColor}>
            {message}
          </AppText>
        )}
        {onAction && (
          <Touchable onPress={onAction} style={styles.action}>
            <AppText variant="labelStrong" color={tone === 'info' ? 'primary' : textColor}>
              {actionLabel}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  banner: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.card },
  info: { backgroundColor: colors.tint },
  success: { backgroundColor: colors.successTint },
  warning: { backgroundColor: colors.warningTint },
  error: { backgroundColor: colors.errorTint },
  content: { flex: 1 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
}));

export default Banner;
