import { max, min } from 'd3-array';
import { useState } from 'react';
import { View } from 'react-native';

import { formatSignedRatio } from '../../../analysis/prices/priceFormat';
import { createThemedStyles } from '../../../theme';
import { formatDay } from '../../../utils/formatDate';
import AppText from '../../AppText';
import Button from '../../Button';
import Section from '../../Section';
import { getChangeColor } from './priceColors';

const INITIAL_YEAR_COUNT = 10;

const formatDayWithoutYear = (date) => formatDay(date).replace(/ \S+$/, '');

/** Returns "from 1 Mar", "to 28 Jun", both, or '' for a whole year. */
export function describePartialYear({ startDate, endDate }) {
  const parts = [
    startDate !== null && `from ${formatDayWithoutYear(startDate)}`,
    endDate !== null && `to ${formatDayWithoutYear(endDate)}`,
  ];
  return parts.filter(Boolean).join(' ');
}

const YearRow = ({ yearlyReturn, minRatio, maxRatio }) => {
  const styles = useStyles();
  const { year, ratio } = yearlyReturn;
  const toPercent = (length) => `${(length / (maxRatio - minRatio || 1)) * 100}%`;
  const partialText = describePartialYear(yearlyReturn);
  const ratioText = formatSignedRatio(ratio);
  return (
    <View accessible aria-label={`${[year, partialText].join(' ').trim()}: ${ratioText}`}>
      <View style={styles.row}>
        <AppText variant="label" isTabular>
          {year}
        </AppText>
        <View style={styles.track}>
          <View style={[styles.zeroLine, { left: toPercent(-minRatio) }]} />
          {ratio ? (
            <View
              style={[
                styles.bar,
                ratio < 0 && styles.loss,
                { left: toPercent(Math.min(0, ratio) - minRatio), width: toPercent(Math.abs(ratio)) },
              ]}
            />
          ) : null}
        </View>
        <View style={styles.value}>
          <AppText
            variant="labelStrong"
            color={getChangeColor(ratio)}
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {ratioText}
          </AppText>
        </View>
      </View>
      {partialText ? (
        <AppText variant="caption" color="secondaryText" style={styles.partial}>
          {partialText}
        </AppText>
      ) : null}
    </View>
  );
};

/** A bar for the return of each calendar year, newest first. */
const YearlyReturns = ({ yearlyReturns }) => {
  const [showsAll, setShowsAll] = useState(false);
  const shownReturns = yearlyReturns.slice(showsAll ? 0 : -INITIAL_YEAR_COUNT).reverse();
  const ratios = [0, ...shownReturns.map(({ ratio }) => ratio)];
  return (
    <Section title="Returns by year">
      <View>
        {shownReturns.map((yearlyReturn) => (
          <YearRow
            key={yearlyReturn.year}
            yearlyReturn={yearlyReturn}
            minRatio={min(ratios)}
            maxRatio={max(ratios)}
          />
        ))}
      </View>
      {shownReturns.length < yearlyReturns.length && (
        <Button
          label={`Show all ${yearlyReturns.length} years`}
          variant="secondary"
          isCompact
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 30 },
  track: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  zeroLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.border },
  bar: { height: 12, minWidth: 1, borderRadius: 3, backgroundColor: colors.success },
  loss: { backgroundColor: colors.error },
  value: { width: 88, alignItems: 'flex-end' },
  partial: { marginTop: -6 },
}));

export default YearlyReturns;
