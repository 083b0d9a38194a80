export function createPriceService() {
  return {};
}
