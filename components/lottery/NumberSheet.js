import { StyleSheet, View } from 'react-native';

import { listPairedNumbers } from '../../analysis/lottery/countPairs';
import { formatExpectedCount, getDrawLabel } from '../../analysis/lottery/descriptions';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/formatNumber';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import CardGrid from '../CardGrid';
import Section from '../Section';
import StatisticCard from '../StatisticCard';
import Ball from './Ball';

const PAIRED_NUMBER_COUNT = 5;

/** The figures of one `number` of the pool `poolKey`, 'main' or 'bonus'. */
const NumberSheet = ({ results, poolKey, number, onClose }) => {
  const { pool, entries, expectedCount } = results[poolKey];
  const { count, rank, gap, longestGap } = entries[number - pool.min];
  const isMain = poolKey === 'main';
  const pairedNumbers = isMain ? listPairedNumbers(results.pairs, number).slice(0, PAIRED_NUMBER_COUNT) : [];
  return (
    <BottomSheet title={`${isMain ? 'Number' : 'Bonus number'} ${number}`} onClose={onClose}>
      <View style={styles.summary}>
        <Ball number={number} tone={poolKey} size={60} />
        <View style={styles.summaryText}>
          <AppText variant="headline">Drawn {formatCount(count, 'time')}</AppText>
          <AppText variant="detail" color="secondaryText">
            Rank {rank} of {pool.size} · {formatExpectedCount(expectedCount)} expected
          </AppText>
        </View>
      </View>
      <CardGrid>
        <StatisticCard
          label={gap === null ? 'Never drawn' : 'Since last seen'}
          value={formatCount(gap ?? results.draws.count, 'draw')}
          detail={gap !== null && getDrawLabel(results.draws, gap)}
        />
        <StatisticCard label="Longest gap" value={formatCount(longestGap, 'draw')} />
      </CardGrid>
      {pairedNumbers.length > 0 && (
        <Section title="Most often drawn with">
          <View style={styles.pairedNumbers}>
            {pairedNumbers.map((paired) => (
              <View key={paired.number} accessible style={styles.pairedNumber}>
                <Ball number={paired.number} tone="tint" size={40} />
                <AppText variant="caption" color="secondaryText" style={styles.pairedCount}>
                  {formatCount(paired.count, 'time')}
                </AppText>
              </View>
            ))}
          </View>
        </Section>
      )}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  summaryText: { flex: 1 },
  pairedNumbers: { flexDirection: 'row' },
  pairedNumber: { width: `${100 / PAIRED_NUMBER_COUNT}%`, alignItems: 'center', gap: spacing.xs },
  pairedCount: { textAlign: 'center' },
});

export default NumberSheet;
