import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';

export const AXIS_FONT_SIZE = 11;
const X_LABEL_HEIGHT = 22;
const TOP_MARGIN = 8;
const THUMBNAIL_MARGIN = 3;

/** An upper estimate of the width of digits and short words in Inter. */
export function estimateTextWidth(text, fontSize = AXIS_FONT_SIZE) {
  return text.length * fontSize * 0.63;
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
