import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

// Longer values take a smaller size, so that they fit half of a 320-pt screen.
const MAX_LARGE_VALUE_LENGTH = 8;

const StatisticCard = ({ icon, label, value, detail, valueColor = 'text' }) => {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}
      style={styles.card}
    >
      <AppText
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'subtitle' : 'statistic'}
        color={valueColor}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {value}
      </AppText>
      <View style={styles.footer}>
        {icon && <Icon name={icon} size={16} color="primary" />}
        <AppText variant="caption" color="secondaryTextOnTint" style={styles.label}>
          {label}
        </AppText>
      </View>
      {detail ? (
        <AppText variant="caption" color="secondaryTextOnTint">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    flexGrow: 1,
    padding: spacing.md,
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  value: { minHeight: 26 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
}));

export default StatisticCard;
