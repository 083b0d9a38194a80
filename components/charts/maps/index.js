export const MAP_RENDERERS = {};
