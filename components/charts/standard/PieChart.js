import { arc, pie } from 'd3-shape';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../../../theme';
import ListRow from '../../ListRow';

const PieChart = ({ model, mode, width, height }) => {
  const { seriesColors } = useTheme();
  const radius = Math.min(width, height) / 2;
  const buildArc = arc()
    .innerRadius(radius * 0.62)
    .outerRadius(radius);
  return (
    <View>
      <Svg width={width} height={height}>
        <G transform={`translate(${width / 2} ${height / 2})`}>
          {pie()
            .value(({ value }) => value)(model.slices)
            .map((slice, index) => (
              <Path
                key={slice.data.label}
                d={buildArc(slice)}
                fill={seriesColors[index % seriesColors.length]}
              />
            ))}
        </G>
      </Svg>
      {mode !== 'thumbnail' &&
        model.slices.map(({ label, percentText }) => (
          <ListRow key={label} label={label} value={percentText} />
        ))}
    </View>
  );
};

export default PieChart;
