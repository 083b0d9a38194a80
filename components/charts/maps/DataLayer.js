import { useMemo } from 'react';
import { G, Path } from 'react-native-svg';

import { buildLinePath } from '../../../analysis/charts/maps/routeLine';
import { projectToScreen } from '../../../analysis/charts/maps/viewport';
import { useTheme } from '../../../theme';
import { getRouteStrokes } from './routeStrokes';

const DOT_DIAMETER = 5;

// A very short stroke with round caps is a dot, so one path draws them all.
function buildDotsPath({ xs, ys }, indexes, viewport) {
  const buildDot = (index) => {
    const { left, top } = projectToScreen(viewport, { x: xs[index], y: ys[index] });
    return `M${left.toFixed(1)},${top.toFixed(1)}h0.01`;
  };
  return indexes.map(buildDot).join('');
}

/**
 * The route and the dots inside an `Svg`. Their paths are built for `viewport`, and during a gesture
 * only transformed to `liveViewport`. `strokeScale` thins the strokes of a thumbnail.
 */
const DataLayer = ({ model, dotGroups, lineIndexes, viewport, liveViewport = viewport, strokeScale = 1 }) => {
  const theme = useTheme();
  const { points, line } = model;
  const strokes = useMemo(() => {
    if (line) {
      const path = buildLinePath(line, lineIndexes, viewport);
      return getRouteStrokes(theme).map((stroke) => ({ ...stroke, path }));
    }
    const dots = dotGroups.map(([color, indexes]) => ({
      name: color,
      color,
      width: DOT_DIAMETER,
      path: buildDotsPath(points, indexes, viewport),
    }));
    // The outline keeps the palest dots visible on the light ground.
    const outlinePath = dots.map(({ path }) => path).join('');
    const outline = {
      name: 'dot-outline',
      color: theme.colors.icon,
      width: DOT_DIAMETER + 1,
      path: outlinePath,
    };
    return theme.isDark ? dots : [outline, ...dots];
  }, [points, line, dotGroups, lineIndexes, viewport, theme]);

  const zoomFactor = liveViewport.scale / viewport.scale;
  const center = projectToScreen(liveViewport, viewport);
  const left = center.left - (viewport.width / 2) * zoomFactor;
  const top = center.top - (viewport.height / 2) * zoomFactor;
  return (
    <G transform={`translate(${left} ${top}) scale(${zoomFactor})`}>
      {strokes.map(({ name, color, width, path }) => (
        <Path
          key={name}
          testID={`map-${name}`}
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={(width * strokeScale) / zoomFactor}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </G>
  );
};

export default DataLayer;
