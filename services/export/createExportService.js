export function createExportService() {
  return { recoverInterruptedJobs: async () => {}, deleteOrphanedFiles: async () => {} };
}
