import { includesPoint } from '../../../analysis/charts/maps/clusters';
import { formatCompactNumber, formatCount, formatInteger } from '../../../utils/formatNumber';
import { MIN_TARGET_SIZE } from '../../../theme/tokens';
import { estimateTextWidth } from '../plotLayout';

// An appearance is `{ shape, icons, text, colors, badgeText, label }`. `shape` is 'pill', 'pin' or 'bubble',
// and `colors` is `{ fill, content }`. Markers keep their colours in both themes, as they lie on map tiles.

const MARKER_FONT_SIZE = 12;
const MARKER_BODY_HEIGHT = 28;
export const MARKER_ICON_SIZE = 14;
export const PIN_TIP_HEIGHT = 6;
const BADGE_OVERHANG = 9;
export const BUBBLE_HALO_WIDTH = 5;

const INK = '#1F2937';
const WHITE = '#FFFFFF';
const NOTE_COLORS = { fill: '#7C3AED', content: WHITE };
const CLUSTER_COLORS = { fill: '#EDE9FE', content: '#5B21B6' };
export const START_COLORS = { fill: '#047857', content: WHITE };
export const FINISH_COLORS = { fill: '#374151', content: WHITE };
const DISTANCE_COLORS = { fill: WHITE, content: '#5B21B6' };

/** From the coldest fifth of the range to the warmest. */
export const TEMPERATURE_COLORS = [
  { fill: '#1D4ED8', content: WHITE },
  { fill: '#93C5FD', content: INK },
  { fill: '#FDE68A', content: INK },
  { fill: '#FB923C', content: INK },
  { fill: '#C2410C', content: WHITE },
];

function getTemperatureColors({ coldest, warmest, getTemperature }, index) {
  const span = warmest.temperature - coldest.temperature;
  const ratio = span > 0 ? (getTemperature(index) - coldest.temperature) / span : 0.5;
  const stepCount = TEMPERATURE_COLORS.length;
  return TEMPERATURE_COLORS[Math.min(stepCount - 1, Math.floor(ratio * stepCount))];
}

const formatPointCount = (count) =>
  count < 1000 ? String(count) : formatCompactNumber(Number(count.toPrecision(2)));

// A marker that shows one point of its cluster counts the others on a badge.
function describeOthers({ pointCount }, label) {
  if (pointCount === 1) return { label };
  return {
    label: `${label}, and ${formatInteger(pointCount - 1)} more nearby`,
    badgeText: `+${formatPointCount(pointCount - 1)}`,
  };
}

function describeWeatherMarker({ model, cluster, index, point }) {
  return {
    shape: 'pill',
    text: point.markerText,
    icons: [point.icon],
    colors: getTemperatureColors(model, index),
    ...describeOthers(cluster, point.title),
  };
}

function describeNoteMarker({ cluster, index, point, isSelected }) {
  if (cluster.pointCount > 1 && !isSelected) {
    const label = formatCount(cluster.pointCount, 'note');
    return { shape: 'bubble', text: formatPointCount(cluster.pointCount), colors: CLUSTER_COLORS, label };
  }
  const text = formatInteger(index + 1);
  return {
    shape: 'pin',
    text,
    colors: NOTE_COLORS,
    ...describeOthers(cluster, `Pin ${text}, ${point.title}`),
  };
}

// The ends carry icons alone, so that they hide little of the route.
function describeRouteMarker({ cluster, point: { kind, title }, isSelected }) {
  if (kind === 'distance')
    return { shape: 'pill', text: title, colors: DISTANCE_COLORS, label: title, isDistanceMark: true };
  if (kind === 'finish') return { shape: 'pin', icons: ['flag'], colors: FINISH_COLORS, label: title };
  // The finish is point 1, and on a loop it lies under the start.
  return includesPoint(cluster, 1) && !isSelected
    ? { shape: 'pin', icons: ['play', 'flag'], colors: START_COLORS, label: 'Start and finish' }
    : { shape: 'pin', icons: ['play'], colors: START_COLORS, label: title };
}

/**
 * How each type draws its points. `markerSize` is the room that one marker needs, `getDotColor` marks
 * the points behind the markers on the grid, and a tap zooms into a cluster if `splitsClusters`.
 */
export const MARKER_STYLES_BY_TYPE = {
  weather: {
    markerSize: { width: 68, height: 40 },
    describeMarker: describeWeatherMarker,
    getDotColor: (model, index) => getTemperatureColors(model, index).fill,
    splitsClusters: true,
  },
  note: {
    markerSize: { width: 50, height: 44 },
    describeMarker: describeNoteMarker,
    getDotColor: () => '#A78BFA',
    splitsClusters: true,
  },
  route: { markerSize: { width: 44, height: 34 }, describeMarker: describeRouteMarker },
};

/**
 * Returns the size of a marker's body, and that of its frame, which is also its touch target.
 * The coordinate lies `anchorTop` below the top of the frame, at its middle.
 */
export function measureMarker({ shape, icons = [], text = '', badgeText, isDistanceMark }) {
  const bodyHeight = isDistanceMark ? 22 : MARKER_BODY_HEIGHT;
  const contentWidth = estimateTextWidth(text, MARKER_FONT_SIZE) + icons.length * MARKER_ICON_SIZE;
  const bodyWidth = Math.max(bodyHeight, Math.ceil(contentWidth) + (icons.length > 0 && text ? 19 : 13));
  const height = MARKER_BODY_HEIGHT + 2 * BADGE_OVERHANG;
  return {
    bodyWidth,
    bodyHeight,
    width: Math.max(MIN_TARGET_SIZE, bodyWidth + 2 * (badgeText ? BADGE_OVERHANG : BUBBLE_HALO_WIDTH)),
    height,
    anchorTop: (height + (shape === 'pin' ? bodyHeight + 2 * PIN_TIP_HEIGHT : 0)) / 2,
  };
}
