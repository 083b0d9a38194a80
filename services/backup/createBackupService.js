export function createBackupService() {
  return { deletePartialFiles: async () => {} };
}
