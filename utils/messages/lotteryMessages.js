export const lotteryMessages = {};
