import { StyleSheet, View } from 'react-native';

import { describeMatchLevel, formatExpectedCount } from '../../analysis/lottery/descriptions';
import { formatOdds } from '../../analysis/lottery/odds';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/formatNumber';
import AppText from '../AppText';

/** A match level with its odds. Once a ticket has been checked, `level` also has its counts. */
const MatchLevelRow = ({ game, level }) => {
  const name = describeMatchLevel(level, game);
  const oddsText = formatOdds(level.odds);
  const countText = level.count === undefined ? null : formatCount(level.count, 'time');
  return (
    <View accessible aria-label={[name, countText, oddsText].filter(Boolean).join(', ')} style={styles.row}>
      <View style={styles.level}>
        <AppText variant="labelStrong">{name}</AppText>
        <AppText variant="caption" color="secondaryText">
          {oddsText}
        </AppText>
      </View>
      {countText && (
        <View style={styles.counts}>
          <AppText variant="labelStrong" color={level.count > 0 ? 'primary' : 'secondaryText'}>
            {countText}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatExpectedCount(level.expectedCount)} expected
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  level: { flex: 1 },
  counts: { alignItems: 'flex-end' },
});

export default MatchLevelRow;
