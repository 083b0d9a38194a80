// The first series colour is the price's. These three also differ from the candles' green and red.
const AVERAGE_COLOR_INDEXES = [4, 5, 3];

/** Returns the colour of `model.averages[index]`. */
export function getAverageColor({ seriesColors }, index) {
  return seriesColors[AVERAGE_COLOR_INDEXES[index]];
}

/** Returns the key of `theme.colors` for text that states the change `value`, which may be null. */
export function getChangeColor(value) {
  if (value > 0) return 'successText';
  return value < 0 ? 'errorText' : 'text';
}
