/** A browser has no tile map, so the preview draws the grid. */
export const previewMaps = { MapView: null };
