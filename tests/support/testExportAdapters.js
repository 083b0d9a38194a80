export function createTestExportAdapters() {
  return {};
}
