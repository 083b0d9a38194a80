import { max, sum } from 'd3-array';
import { scaleLinear } from 'd3-scale';

export const AXIS_FONT_SIZE = 11;
const X_LABEL_HEIGHT = 22;
const MIN_LABEL_GAP = 6;
const TOP_MARGIN = 8;
const THUMBNAIL_MARGIN = 3;

// Upper bounds of Inter's advance widths, in ems. East Asian characters and emoji take a full em.
function getCharacterWidth(character) {
  if (' .,:iIlj'.includes(character)) return 0.33;
  if ('MWmw%@…'.includes(character) || character >= '\u2E80') return 1.02;
  return character === character.toLowerCase() ? 0.65 : 0.76;
}

/** Rounds a coordinate to a tenth of a point, which keeps a long path short. */
export const roundPixels = (pixels) => Math.round(pixels * 10) / 10;

/** An upper estimate of the width of `text` in Inter. */
export function estimateTextWidth(text, fontSize = AXIS_FONT_SIZE) {
  return sum(text, getCharacterWidth) * fontSize;
}

/** Returns the plot's edges and scales inside `width` by `height`. Without `hasLabels` it fills them. */
export function layOutPlot({
  width,
  height,
  xAxis,
  yAxis,
  hasLabels = true,
  rightMargin = 6,
  createYScale = scaleLinear,
}) {
  const left = hasLabels
    ? Math.ceil(max(yAxis.ticks, ({ label }) => estimateTextWidth(label))) + 8
    : THUMBNAIL_MARGIN;
  const right = width - (hasLabels ? rightMargin : THUMBNAIL_MARGIN);
  const top = hasLabels ? TOP_MARGIN : THUMBNAIL_MARGIN;
  const bottom = height - (hasLabels ? X_LABEL_HEIGHT : THUMBNAIL_MARGIN);
  return {
    width,
    height,
    hasLabels,
    left,
    right,
    top,
    bottom,
    xAxis,
    yAxis,
    xScale: scaleLinear(xAxis.domain, [left, right]),
    yScale: createYScale(yAxis.domain, [bottom, top]),
  };
}

/** Returns the `{ value, label, x }` of the x labels, shifted inside `width`, less any that would touch. */
export function positionXLabels({ xAxis, xScale, width }) {
  const labels = [];
  let previousRight = -Infinity;
  for (const { value, label } of xAxis.ticks) {
    const halfWidth = estimateTextWidth(label) / 2;
    const x = Math.min(width - halfWidth, Math.max(halfWidth, xScale(value)));
    if (x - halfWidth < previousRight + MIN_LABEL_GAP) continue;
    labels.push({ value, label, x });
    previousRight = x + halfWidth;
  }
  return labels;
}
