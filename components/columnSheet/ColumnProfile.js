import { View } from 'react-native';

import { describeValue } from '../../analysis/describeValue';
import { createThemedStyles } from '../../theme';
import { DAY_MS } from '../../utils/formatDate';
import { formatInteger } from '../../utils/formatNumber';
import AppText from '../AppText';
import CardGrid from '../CardGrid';
import Icon from '../Icon';
import Section from '../Section';
import StatisticCard from '../StatisticCard';
import Touchable from '../Touchable';
import DistributionBar from './DistributionBar';

function listStatistics({ min, max, mean, median, sum }, column) {
  if (column.type === 'date') {
    // The median of an even count can fall at noon between two days.
    const medianDay = Math.floor(median / DAY_MS) * DAY_MS;
    return [
      ['Earliest', describeValue(min, column)],
      ['Median', describeValue(medianDay, column)],
      ['Latest', describeValue(max, column)],
    ];
  }
  const statistics = [
    ['Min', describeValue(min, column)],
    ['Max', describeValue(max, column)],
    ['Mean', describeValue(mean, column, column.type === 'number' ? 'rounded' : 'full')],
    ['Median', describeValue(median, column)],
  ];
  return column.type === 'number' ? [...statistics, ['Sum', describeValue(sum, column)]] : statistics;
}

const CountCard = ({ label, count, valueColor, onPress }) => {
  const styles = useStyles();
  const card = (
    <StatisticCard
      label={label}
      value={formatInteger(count)}
      valueColor={count > 0 ? valueColor : undefined}
    />
  );
  if (!onPress || count === 0) return card;
  return (
    <Touchable aria-label={`Show ${label.toLowerCase()} cells: ${formatInteger(count)}`} onPress={onPress}>
      <View aria-hidden>{card}</View>
      <Icon name="chevron-forward" size={16} color="primary" style={styles.chevron} />
    </Touchable>
  );
};

/** The counts, statistics and distribution of `column`. `onShowRows(condition)` opens the rows behind one. */
const ColumnProfile = ({ column, profile, onShowRows }) => {
  const styles = useStyles();
  const { statistics, bars } = profile;
  const maxCount = Math.max(...bars.map(({ count }) => count));
  const showRows = (operator) => onShowRows({ columnId: column.id, operator, value: '' });
  return (
    <>
      <CardGrid>
        <CountCard label="Filled" count={profile.filledCount} />
        <CountCard label="Distinct" count={profile.distinctCount} />
        <CountCard label="Empty" count={profile.emptyCount} onPress={() => showRows('eq')} />
        <CountCard
          label="Mismatched"
          count={profile.mismatchedCount}
          valueColor="warningText"
          onPress={() => showRows('mismatched')}
        />
      </CardGrid>
      {statistics && (
        <View>
          {listStatistics(statistics, column).map(([label, value]) => (
            <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.statistic}>
              <AppText variant="detail" color="secondaryText">
                {label}
              </AppText>
              <AppText variant="labelStrong" isTabular selectable style={styles.value}>
                {value}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {bars.length > 0 && (
        <Section title={profile.isHistogram ? 'Distribution' : 'Most frequent'}>
          <View style={styles.bars}>
            {bars.map(({ label, count, condition }, index) => (
              <DistributionBar
                key={index}
                label={label}
                count={count}
                maxCount={maxCount}
                onPress={() => onShowRows(condition)}
              />
            ))}
          </View>
        </Section>
      )}
    </>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  chevron: { position: 'absolute', right: spacing.sm, bottom: spacing.md },
  statistic: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  value: { flex: 1, textAlign: 'right' },
  bars: { marginTop: -spacing.sm },
}));

export default ColumnProfile;
