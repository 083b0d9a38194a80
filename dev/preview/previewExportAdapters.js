export function createPreviewExportAdapters() {
  return {};
}
