import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import AppText from './AppText';

const TEXT_COLORS = {
  primary: 'primary',
  success: 'successText',
  warning: 'warningText',
  error: 'errorText',
};

/** A short status label. `tone` is 'primary', 'success', 'warning' or 'error'. */
const Badge = ({ label, tone = 'primary' }) => {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      <AppText variant="captionStrong" color={TEXT_COLORS[tone]}>
        {label}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  primary: { backgroundColor: colors.tint },
  success: { backgroundColor: colors.successTint },
  warning: { backgroundColor: colors.warningTint },
  error: { backgroundColor: colors.errorTint },
}));

export default Badge;
