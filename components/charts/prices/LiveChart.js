import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { describeDates } from '../../../analysis/charts/prices/priceFields';
import { spacing } from '../../../theme/tokens';
import Section from '../../Section';
import LiveExportPage from './LiveExportPage';
import PriceExplorer from './PriceExplorer';
import PriceMarks from './PriceMarks';
import PriceOptionChips from './PriceOptionChips';
import { buildRangeScene } from './priceScenes';
import PriceStatistics from './PriceStatistics';
import RangeChips from './RangeChips';
import YearlyReturns from './YearlyReturns';

const Thumbnail = ({ model, width, height }) => (
  <Svg width={width} height={height}>
    <PriceMarks model={model} scene={buildRangeScene(model, { width, height, hasLabels: false })} />
  </Svg>
);

const Figures = ({ model, width }) => {
  const { startDate, endDate, yearlyReturns } = model.statistics;
  return (
    <View style={styles.figures}>
      <Section title="Statistics" description={`${model.priceName}, ${describeDates(startDate, endDate)}`}>
        <PriceStatistics model={model} width={width} />
      </Section>
      {yearlyReturns.length > 0 && <YearlyReturns yearlyReturns={yearlyReturns} />}
    </View>
  );
};

const LiveChart = ({ model, mode, width, height, pageIndex, onChangeConfig }) => {
  if (mode === 'thumbnail') return <Thumbnail model={model} width={width} height={height} />;
  if (mode === 'export')
    return <LiveExportPage model={model} width={width} height={height} pageIndex={pageIndex} />;

  const isFullScreen = mode === 'fullScreen';
  const { dates } = model.series;
  return (
    <View>
      <PriceExplorer
        // A replay keeps its position across changes of option, but not across changes of dates.
        key={`${dates[0]}:${dates.length}`}
        model={model}
        isFullScreen={isFullScreen}
        width={width}
        height={height}
        rangeChips={<RangeChips model={model} onChangeConfig={onChangeConfig} />}
        optionChips={
          onChangeConfig && (
            <PriceOptionChips model={model} isFullScreen={isFullScreen} onChangeConfig={onChangeConfig} />
          )
        }
      />
      {!isFullScreen && <Figures model={model} width={width} />}
    </View>
  );
};

const styles = StyleSheet.create({
  figures: { gap: spacing.gutter, marginTop: spacing.lg },
});

export default LiveChart;
