import { extent } from 'd3-array';
import { line } from 'd3-shape';
import Svg, { Path } from 'react-native-svg';

import { buildNumberAxis, buildTimeAxis, buildValueAxis } from '../../../analysis/charts/axes';
import { sampleIndexes } from '../../../analysis/charts/sampling';
import { useTheme } from '../../../theme';
import PlotAxes from '../PlotAxes';
import { layOutPlot } from '../plotLayout';

const LineChart = ({ model, mode, width, height }) => {
  const { seriesColors } = useTheme();
  const buildXAxis = model.xType === 'date' ? buildTimeAxis : buildNumberAxis;
  const xAxis = buildXAxis(...extent(model.series.flatMap(({ xValues }) => extent(xValues))));
  const yAxis = buildValueAxis(
    ...extent(model.series.flatMap(({ yValues }) => extent(yValues))),
    model.valueFormat,
  );
  const layout = layOutPlot({ width, height, xAxis, yAxis, hasLabels: mode !== 'thumbnail' });

  const buildPath = ({ xValues, yValues }) =>
    line()
      .digits(1)
      .defined((index) => yValues[index] !== null)
      .x((index) => layout.xScale(xValues[index]))
      .y((index) => layout.yScale(yValues[index]))(sampleIndexes(yValues));

  return (
    <Svg width={width} height={height}>
      {mode !== 'thumbnail' && <PlotAxes layout={layout} />}
      {model.series.map((series, index) => (
        <Path
          key={series.name}
          testID="series-line"
          d={buildPath(series)}
          fill="none"
          stroke={seriesColors[index % seriesColors.length]}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
};

export default LineChart;
