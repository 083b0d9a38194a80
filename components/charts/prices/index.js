export const PRICE_RENDERERS = {};
