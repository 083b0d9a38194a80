/** How each source type of a dataset is named and pictured. */
export const SOURCE_TYPES = {
  csv: { label: 'CSV', icon: 'document-text-outline' },
  xlsx: { label: 'XLSX', icon: 'grid-outline' },
  xls: { label: 'XLS', icon: 'grid-outline' },
  simulated: { label: 'Simulated', icon: 'dice-outline' },
  online: { label: 'Online', icon: 'cloud-download-outline' },
};
