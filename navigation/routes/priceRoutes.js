export const PRICE_ROUTES = [];
