export const PRICE_DEFINITIONS = [];
