export function createDataService() {
  return {};
}
