export const LOTTERY_RENDERERS = {};
