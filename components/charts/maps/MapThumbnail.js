import { memo } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { groupIntoCells } from '../../../analysis/charts/maps/clusters';
import { sampleLine } from '../../../analysis/charts/maps/routeLine';
import { fitViewport, projectToScreen } from '../../../analysis/charts/maps/viewport';
import { useTheme } from '../../../theme';
import BordersLayer from './BordersLayer';
import DataLayer from './DataLayer';
import MapFrame from './MapFrame';
import { groupDots } from './useMapScene';

const PADDING = { left: 8, right: 8, top: 8, bottom: 8 };
const CELL_OPTIONS = { cellSize: 5, margin: 0 };
const MAX_LINE_POINT_COUNT = 2001;
const ROUTE_STROKE_SCALE = 0.6;

const MapThumbnail = ({ model, width, height }) => {
  const { colors } = useTheme();
  const { points, line } = model;
  const viewport = fitViewport(model.bounds, { width, height }, PADDING);

  function renderRouteEnd(index, fill) {
    const { left, top } = projectToScreen(viewport, { x: points.xs[index], y: points.ys[index] });
    return <Circle cx={left} cy={top} r={4} fill={fill} stroke={colors.card} strokeWidth={1.5} />;
  }

  return (
    <MapFrame style={{ width, height }}>
      <Svg width={width} height={height}>
        <BordersLayer viewport={viewport} />
        <DataLayer
          model={model}
          dotGroups={groupDots(model, groupIntoCells(points, viewport, CELL_OPTIONS))}
          lineIndexes={line && sampleLine(line, viewport, MAX_LINE_POINT_COUNT)}
          viewport={viewport}
          strokeScale={line ? ROUTE_STROKE_SCALE : 1}
        />
        {line && renderRouteEnd(1, colors.text)}
        {line && renderRouteEnd(0, colors.success)}
      </Svg>
    </MapFrame>
  );
};

export default memo(MapThumbnail);
