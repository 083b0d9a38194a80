import Svg, { G, Rect } from 'react-native-svg';

import { useTheme } from '../../../theme';
import { formatInteger } from '../../../utils/formatNumber';
import SvgLabel from '../SvgLabel';

const VIEW_WIDTH = 560;
const ROW_HEIGHT = 19;
const BAR_HEIGHT = 12;
const MAX_ROW_COUNT = 38;
const NUMBER_WIDTH = 30;
const COUNT_WIDTH = 52;

/** One bar per number, most drawn first, in as many columns as fit one page. A line marks the expected count. */
const FrequencyRankingChart = ({ model: { ranking, expectedCount }, width }) => {
  const { colors } = useTheme();
  const columnCount = Math.ceil(ranking.length / MAX_ROW_COUNT);
  const rowCount = Math.ceil(ranking.length / columnCount);
  const columnWidth = VIEW_WIDTH / columnCount;
  const viewHeight = rowCount * ROW_HEIGHT;
  const scaleCount = (count) => (count / ranking[0].count) * (columnWidth - NUMBER_WIDTH - COUNT_WIDTH);
  return (
    <Svg width={width} height={(width * viewHeight) / VIEW_WIDTH} viewBox={`0 0 ${VIEW_WIDTH} ${viewHeight}`}>
      {ranking.map(({ number, count }, index) => {
        const x = Math.floor(index / rowCount) * columnWidth + NUMBER_WIDTH;
        const y = ((index % rowCount) + 0.5) * ROW_HEIGHT;
        return (
          <G key={number}>
            <SvgLabel x={x - 6} y={y} textAnchor="end" fontSize={12} weight="semibold" fill={colors.text}>
              {String(number)}
            </SvgLabel>
            <Rect
              x={x}
              y={y - BAR_HEIGHT / 2}
              width={scaleCount(count)}
              height={BAR_HEIGHT}
              rx={3}
              fill={colors.primary}
            />
            <Rect
              x={x + scaleCount(expectedCount)}
              y={y - ROW_HEIGHT / 2}
              width={1}
              height={ROW_HEIGHT}
              fill={colors.text}
            />
            <SvgLabel x={x + scaleCount(Math.max(count, expectedCount)) + 6} y={y}>
              {formatInteger(count)}
            </SvgLabel>
          </G>
        );
      })}
    </Svg>
  );
};

export default FrequencyRankingChart;
