import Svg, { Circle, G } from 'react-native-svg';

import { getShadeIndex } from '../../../analysis/lottery/frequencyModel';
import { useTheme } from '../../../theme';
import { formatInteger } from '../../../utils/formatNumber';
import SvgLabel from '../SvgLabel';

const CELL_WIDTH = 50;
const CELL_HEIGHT = 62;
const BALL_RADIUS = 20;
const MIN_COLUMN_COUNT = 10;

/** Every number as a ball that is shaded by its count, with the count below. */
const FrequencyGridChart = ({ model: { ranking }, width }) => {
  const { intensityColors, onIntensityColors } = useTheme();
  const entries = [...ranking].sort((first, second) => first.number - second.number);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(Math.sqrt(entries.length)));
  const viewWidth = columnCount * CELL_WIDTH;
  const viewHeight = Math.ceil(entries.length / columnCount) * CELL_HEIGHT;
  return (
    <Svg width={width} height={(width * viewHeight) / viewWidth} viewBox={`0 0 ${viewWidth} ${viewHeight}`}>
      {entries.map(({ number, count }, index) => {
        const x = ((index % columnCount) + 0.5) * CELL_WIDTH;
        const y = Math.floor(index / columnCount) * CELL_HEIGHT + BALL_RADIUS + 2;
        const shadeIndex = getShadeIndex(count, ranking);
        return (
          <G key={number}>
            <Circle cx={x} cy={y} r={BALL_RADIUS} fill={intensityColors[shadeIndex]} />
            <SvgLabel
              x={x}
              y={y}
              textAnchor="middle"
              fontSize={16}
              weight="bold"
              fill={onIntensityColors[shadeIndex]}
            >
              {String(number)}
            </SvgLabel>
            <SvgLabel x={x} y={y + BALL_RADIUS + 9} textAnchor="middle">
              {formatInteger(count)}
            </SvgLabel>
          </G>
        );
      })}
    </Svg>
  );
};

export default FrequencyGridChart;
