import { memo, useCallback } from 'react';

import { useServices } from '../../hooks/contexts';
import { useQuery } from '../../hooks/useQuery';
import { formatCount } from '../../utils/formatNumber';
import ErrorBanner from '../ErrorBanner';
import PreviewTable from '../PreviewTable';
import Section from '../Section';

const PREVIEW_ROW_COUNT = 5;

/** The first rows of `selection`, which must keep its identity between renders. */
const TableExportPreview = ({ selection }) => {
  const { exports } = useServices();
  const loadPreview = useCallback(async () => {
    const table = await exports.openTable(selection);
    return { ...table, rows: await table.readRows({ end: PREVIEW_ROW_COUNT }) };
  }, [exports, selection]);
  const { data: preview, error, reload } = useQuery(loadPreview, ['datasets']);

  if (!preview) return <ErrorBanner error={error} onRetry={reload} />;
  const { columns, rows, rowCount } = preview;
  const rowsText = formatCount(rowCount, 'row');
  return (
    <Section
      title="Preview"
      description={rows.length < rowCount ? `The first ${rows.length} of ${rowsText}` : rowsText}
    >
      <PreviewTable columns={columns} rows={rows} showsTypes={false} />
    </Section>
  );
};

export default memo(TableExportPreview);
