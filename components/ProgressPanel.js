import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, useTheme } from '../theme';
import AppText from './AppText';
import Button from './Button';

/** Shows running work. `progress` is 0 to 1, or null while it is unknown. */
const ProgressPanel = ({ label, progress, onCancel }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round((progress ?? 0) * 100);
  return (
    <View style={styles.panel}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.status}
      >
        <View style={styles.labels}>
          {/* The native indicator keeps turning while a synchronous library call blocks JavaScript. */}
          <ActivityIndicator color={colors.primary} aria-hidden />
          <AppText variant="label" numberOfLines={2} style={styles.label}>
            {label}
          </AppText>
          {progress !== null && (
            <AppText variant="label" color="secondaryText" isTabular>
              {percent}%
            </AppText>
          )}
        </View>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </View>
      {onCancel && <Button label="Cancel" variant="neutral" isCompact onPress={onCancel} />}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, minHeight: 52 },
  status: { flex: 1, gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.primary },
}));

export default ProgressPanel;
