import { StyleSheet, View } from 'react-native';

import { formatSignedRatio } from '../../../analysis/prices/priceFormat';
import { spacing } from '../../../theme/tokens';
import AppText from '../../AppText';
import { getChangeColor } from './priceColors';
import PricePlot from './PricePlot';
import PriceReadout from './PriceReadout';
import { buildRangeScene } from './priceScenes';
import PriceStatistics from './PriceStatistics';
import { describePartialYear } from './YearlyReturns';

const YEAR_COLUMN_COUNT = 5;
const FIRST_PAGE_YEAR_COUNT = 8 * YEAR_COLUMN_COUNT;
const LATER_PAGE_YEAR_COUNT = 30 * YEAR_COLUMN_COUNT;
// Leaves room on the first page for the statistics.
const PLOT_HEIGHT_RATIO = 0.75;

const countYearsThroughPage = (pageIndex) =>
  pageIndex < 0 ? 0 : FIRST_PAGE_YEAR_COUNT + pageIndex * LATER_PAGE_YEAR_COUNT;

export function countLiveExportPages({ statistics: { yearlyReturns } }) {
  return 1 + Math.ceil(Math.max(0, yearlyReturns.length - FIRST_PAGE_YEAR_COUNT) / LATER_PAGE_YEAR_COUNT);
}

const YearGrid = ({ yearlyReturns }) => {
  const partialTexts = yearlyReturns
    .filter(describePartialYear)
    .map((entry) => `${entry.year} ${describePartialYear(entry)}`);
  return (
    <View style={styles.years}>
      <AppText variant="labelStrong">Returns by year</AppText>
      <View style={styles.grid}>
        {yearlyReturns.map(({ year, ratio }) => (
          <AppText key={year} variant="caption" color="secondaryText" isTabular style={styles.cell}>
            {`${year}  `}
            <AppText variant="captionStrong" color={getChangeColor(ratio)} isTabular>
              {formatSignedRatio(ratio)}
            </AppText>
          </AppText>
        ))}
      </View>
      {partialTexts.length > 0 && (
        <AppText variant="caption" color="secondaryText">
          Partial: {partialTexts.join(', ')}.
        </AppText>
      )}
    </View>
  );
};

const Overview = ({ model, width, height }) => {
  const scene = buildRangeScene(model, { width, height: height * PLOT_HEIGHT_RATIO, hasLabels: true });
  return (
    <>
      <View>
        <PriceReadout model={model} scene={scene} index={scene.latestIndex} width={width} />
        <PricePlot model={model} scene={scene} />
      </View>
      <PriceStatistics model={model} width={width} />
    </>
  );
};

/** The whole range of a live chart with its statistics. Years that do not fit continue on later pages. */
const LiveExportPage = ({ model, width, height, pageIndex }) => {
  const yearlyReturns = [...model.statistics.yearlyReturns]
    .reverse()
    .slice(countYearsThroughPage(pageIndex - 1), countYearsThroughPage(pageIndex));
  return (
    <View style={styles.page}>
      {pageIndex === 0 && <Overview model={model} width={width} height={height} />}
      {yearlyReturns.length > 0 && <YearGrid yearlyReturns={yearlyReturns} />}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { gap: spacing.md },
  years: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  cell: { width: `${100 / YEAR_COLUMN_COUNT}%` },
});

export default LiveExportPage;
