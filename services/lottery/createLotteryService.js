export function createLotteryService() {
  return {};
}
