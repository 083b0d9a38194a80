export const MAP_DEFINITIONS = [];
