export const LOTTERY_ROUTES = [];
