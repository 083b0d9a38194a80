export const previewMaps = {};
