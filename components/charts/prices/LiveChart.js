import { View } from 'react-native';
import Svg from 'react-native-svg';

import PriceExplorer from './PriceExplorer';
import PriceMarks from './PriceMarks';
import PriceOptionChips from './PriceOptionChips';
import PricePlot from './PricePlot';
import PriceReadout from './PriceReadout';
import { buildRangeScene } from './priceScenes';
import PriceStatistics from './PriceStatistics';
import RangeChips from './RangeChips';

const Thumbnail = ({ model, width, height }) => (
  <Svg width={width} height={height}>
    <PriceMarks model={model} scene={buildRangeScene(model, { width, height, hasLabels: false })} />
  </Svg>
);

const ExportPage = ({ model, width, height }) => {
  const scene = buildRangeScene(model, { width, height, hasLabels: true });
  return (
    <View>
      <PriceReadout model={model} scene={scene} index={scene.latestIndex} width={width} />
      <PricePlot model={model} scene={scene} />
      <PriceStatistics model={model} width={width} isExport />
    </View>
  );
};

const LiveChart = ({ model, mode, width, height, onChangeConfig }) => {
  if (mode === 'thumbnail') return <Thumbnail model={model} width={width} height={height} />;
  if (mode === 'export') return <ExportPage model={model} width={width} height={height} />;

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
          onChangeConfig && <PriceOptionChips model={model} isWrapped={!isFullScreen} onChangeConfig={onChangeConfig} />
        }
      />
      {!isFullScreen && <PriceStatistics model={model} width={width} />}
    </View>
  );
};

export default LiveChart;
