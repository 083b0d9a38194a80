import { exportReport } from '../report/exportReport';
import { exportChart } from './exportChart';
import { exportTable } from './exportTable';
import { exportWorkbook } from './exportWorkbook';

/**
 * An exporter is `async (context, request, { output, imageCapture, signal, onProgress })`. It makes
 * one call of `output.writeParts` or `output.writeDocuments`, and may resolve to details for the
 * screen. `imageCapture` is that of `hooks/useImageCapture.js`.
 */
export const EXPORTERS_BY_KIND = {
  table: exportTable,
  workbook: exportWorkbook,
  chart: exportChart,
  report: exportReport,
};
