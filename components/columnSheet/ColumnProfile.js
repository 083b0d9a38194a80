import { View } from 'react-native';

import { describeValue } from '../../analysis/describeValue';
import { createThemedStyles } from '../../theme';
import { DAY_MS } from '../../utils/formatDate';
import AppText from '../AppText';
import Section from '../Section';
import CellCounts from './CellCounts';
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

function getBarsTitle({ isHistogram, distinctCount, filledCount }) {
  if (isHistogram) return 'Distribution';
  return distinctCount === filledCount ? 'No value repeats' : 'Most frequent';
}

/** The counts, statistics and distribution of `column`. `onShowRows(condition)` opens the rows behind one. */
const ColumnProfile = ({ column, profile, onShowRows }) => {
  const styles = useStyles();
  const { statistics, bars } = profile;
  const maxCount = Math.max(...bars.map(({ count }) => count));
  return (
    <>
      <CellCounts
        profile={profile}
        onShowRows={(operator) => onShowRows({ columnId: column.id, operator, value: '' })}
      />
      {statistics && (
        <View style={styles.statistics}>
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
        <Section title={getBarsTitle(profile)}>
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
  statistics: { marginTop: -spacing.sm },
  statistic: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  value: { flex: 1, textAlign: 'right' },
  bars: { marginTop: -spacing.sm },
}));

export default ColumnProfile;
