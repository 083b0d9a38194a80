import { View } from 'react-native';

import { MIN_TARGET_SIZE } from '../../../theme/tokens';
import LineChart from '../standard/LineChart';
import ComparisonStatistics from './ComparisonStatistics';
import RangeChips from './RangeChips';

// The lines come from several datasets, so a point has no rows to show.
const ComparisonChart = ({ model, mode, width, height, onChangeConfig }) => {
  const plotHeight = mode === 'fullScreen' ? height - MIN_TARGET_SIZE : height;
  return (
    <View>
      <LineChart
        model={model}
        mode={mode}
        width={width}
        height={plotHeight}
        onChangeConfig={onChangeConfig}
      />
      <RangeChips model={model} onChangeConfig={onChangeConfig} />
      {(mode === 'card' || mode === 'export') && <ComparisonStatistics series={model.series} />}
    </View>
  );
};

export default ComparisonChart;
