export const priceMessages = {};
