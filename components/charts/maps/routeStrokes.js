/** Returns the strokes of a route from the bottom up: a casing, then the 3-point line. */
export function getRouteStrokes({ colors, isDark }) {
  return [
    { name: 'casing', color: isDark ? colors.background : colors.card, width: 7 },
    { name: 'line', color: colors.primary, width: 3 },
  ];
}
