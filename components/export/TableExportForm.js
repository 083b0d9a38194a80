import { useCallback, useMemo, useState } from 'react';

import { EXPORT_FORMATS } from '../../data/exportFormats';
import { useServices } from '../../hooks/contexts';
import { useExportJob } from '../../hooks/useExportJob';
import { useQuery } from '../../hooks/useQuery';
import { parseRowRange } from '../../services/export/parseRowRange';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';
import ExportFooter from './ExportFooter';
import { describeFormulaCells, describeParts } from './exportNotices';
import FileNameField from './FileNameField';
import FormatPicker from './FormatPicker';
import RecentExportsButton from './RecentExportsButton';
import TableExportPreview from './TableExportPreview';
import TableSelectionFields from './TableSelectionFields';

const FORMATS = Object.keys(EXPORT_FORMATS);

function createInitialForm({ name, sourceType, filterText, columns }) {
  return {
    // A conversion usually goes from a workbook to CSV, or the other way.
    format: sourceType === 'xlsx' || sourceType === 'xls' ? 'csv' : 'xlsx',
    name: filterText ? `${name} (filtered)` : name,
    columnIds: columns.map(({ id }) => id),
    firstText: '',
    lastText: '',
  };
}

function describeInspection(format, { partCount, formulaCellCount }) {
  if (partCount > 1)
    return `${describeParts(format, partCount)} Choose a row range or fewer columns for one file.`;
  return formulaCellCount > 0 ? describeFormulaCells(formulaCellCount) : null;
}

/** Convert/Export once `table`, the whole of `source`, has loaded. */
const TableExportForm = ({ source, table }) => {
  const { exports } = useServices();
  const exportJob = useExportJob();
  const [form, setForm] = useState(() => createInitialForm(table));
  const { format, name, columnIds, firstText, lastText } = form;

  const { selection, firstError, lastError } = useMemo(() => {
    const { rowRange, ...errors } = parseRowRange(firstText, lastText, table.rowCount);
    const isValid = columnIds.length > 0 && !errors.firstError && !errors.lastError;
    const narrowedIds = columnIds.length < table.columns.length ? columnIds : undefined;
    return { ...errors, selection: isValid ? { ...source, columnIds: narrowedIds, rowRange } : null };
  }, [source, table, columnIds, firstText, lastText]);

  const inspection = useQuery(
    useCallback(
      async (options) => (selection ? exports.inspectTable(format, selection, options) : null),
      [exports, format, selection],
    ),
  );
  const findings = inspection.isLoading ? null : inspection.data;

  function handleChange(fields) {
    setForm({ ...form, ...fields });
    exportJob.clearOutcome();
  }

  return (
    <Screen
      title="Export"
      subtitle={table.name}
      actions={<RecentExportsButton disabled={exportJob.isRunning} />}
      footer={
        <ExportFooter
          exportJob={exportJob}
          label={`Export ${EXPORT_FORMATS[format].label}`}
          notice={
            selection
              ? findings && describeInspection(format, findings)
              : 'Correct the columns or rows under Contents.'
          }
          refusal={inspection.error}
          disabled={!selection}
          onExport={() => exportJob.startExport({ ...selection, kind: 'table', format, name })}
        />
      }
    >
      <ScrollContent>
        <FormatPicker
          formats={FORMATS}
          value={format}
          onChange={(chosenFormat) => handleChange({ format: chosenFormat })}
        />
        <FileNameField
          value={name}
          extension={findings?.partCount > 1 ? 'zip' : format}
          onChange={(text) => handleChange({ name: text })}
        />
        <TableSelectionFields
          table={table}
          form={form}
          firstError={firstError}
          lastError={lastError}
          onChange={handleChange}
        />
        <TableExportPreview selection={selection ?? source} />
      </ScrollContent>
      {exportJob.captureStage}
    </Screen>
  );
};

export default TableExportForm;
