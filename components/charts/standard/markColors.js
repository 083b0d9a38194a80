/** The grey of marks that have no colour of their own: the smallest slices, older years, further groups. */
export function getMutedColor({ colors }) {
  return `${colors.icon}99`;
}

/** Returns the colour of the series at `index`, and grey beyond the palette. */
export function getSeriesColor(theme, index) {
  return theme.seriesColors[index] ?? getMutedColor(theme);
}
