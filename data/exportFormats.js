const OFFICE_MIME_PREFIX = 'application/vnd.openxmlformats-officedocument';

/** How each export format is named and pictured. The key is the file's extension. */
export const EXPORT_FORMATS = {
  csv: { label: 'CSV', description: 'Plain text', icon: 'document-text-outline', mimeType: 'text/csv' },
  xlsx: {
    label: 'XLSX',
    description: 'Excel workbook',
    icon: 'grid-outline',
    mimeType: `${OFFICE_MIME_PREFIX}.spreadsheetml.sheet`,
  },
  pdf: { label: 'PDF', description: 'Pages to print', icon: 'print-outline', mimeType: 'application/pdf' },
  jpg: { label: 'JPG', description: 'A picture to send', icon: 'image-outline', mimeType: 'image/jpeg' },
  docx: {
    label: 'DOCX',
    description: 'Word document',
    icon: 'reader-outline',
    mimeType: `${OFFICE_MIME_PREFIX}.wordprocessingml.document`,
  },
  doc: {
    label: 'DOC',
    description: 'Older Word format',
    icon: 'reader-outline',
    mimeType: 'application/msword',
  },
  xls: {
    label: 'XLS',
    description: 'Older Excel format',
    icon: 'grid-outline',
    mimeType: 'application/vnd.ms-excel',
  },
};

export const ZIP_MIME_TYPE = 'application/zip';
