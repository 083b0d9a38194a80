import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { MIN_TARGET_SIZE } from '../../theme/tokens';
import { formatCount, formatInteger } from '../../utils/formatNumber';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const MAX_LABEL_LENGTH = 120;

/** One value or range of a column with its row count. Bars lie on their side, so that each is a full target. */
const DistributionBar = ({ label, count, maxCount, onPress }) => {
  const styles = useStyles();
  const shortLabel = label.slice(0, MAX_LABEL_LENGTH);
  return (
    <Touchable
      aria-label={`${shortLabel}: ${formatCount(count, 'row')}`}
      disabled={count === 0}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="detail" numberOfLines={2} style={styles.label}>
            {shortLabel}
          </AppText>
          <AppText variant="labelStrong" isTabular>
            {formatInteger(count)}
          </AppText>
        </View>
        <View style={styles.track}>
          {count > 0 && <View style={[styles.bar, { width: `${(count / maxCount) * 100}%` }]} />}
        </View>
      </View>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: spacing.xs,
  },
  content: { flex: 1, gap: spacing.xs },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  label: { flex: 1 },
  track: { height: 8, borderRadius: 4, backgroundColor: colors.divider },
  bar: { minWidth: 4, height: 8, borderRadius: 4, backgroundColor: colors.primary },
}));

export default DistributionBar;
