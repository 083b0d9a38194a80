import { useCallback, useMemo, useState } from 'react';

import { EXPORT_FORMATS } from '../../data/exportFormats';
import { useServices } from '../../hooks/contexts';
import { useQuery } from '../../hooks/useQuery';
import { parseRowRange } from '../../services/export/parseRowRange';
import ExportForm from './ExportForm';
import { describeFormulaCells, describeParts } from './exportNotices';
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
  const [form, setForm] = useState(() => createInitialForm(table));
  const { format, columnIds, firstText, lastText } = form;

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
  const handleChange = (fields) => setForm({ ...form, ...fields });

  return (
    <ExportForm
      title="Export"
      subtitle={table.name}
      formats={FORMATS}
      form={form}
      request={selection && { ...selection, kind: 'table' }}
      partCount={findings?.partCount}
      notice={
        selection
          ? findings && describeInspection(format, findings)
          : 'Correct the columns or rows under Contents.'
      }
      refusal={inspection.error}
      onChange={handleChange}
    >
      <TableSelectionFields
        table={table}
        form={form}
        firstError={firstError}
        lastError={lastError}
        onChange={handleChange}
      />
      <TableExportPreview selection={selection ?? source} />
    </ExportForm>
  );
};

export default TableExportForm;
