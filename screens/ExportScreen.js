import { useCallback, useMemo } from 'react';

import TableExportForm from '../components/export/TableExportForm';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import { useServices } from '../hooks/contexts';
import { useQuery } from '../hooks/useQuery';

/** Exports `{ datasetId, filter, sort }`, or a `{ table }` that is not stored. */
const ExportScreen = ({ route }) => {
  const { datasetId, filter, sort, table } = route.params;
  const { exports } = useServices();
  const source = useMemo(() => ({ datasetId, filter, sort, table }), [datasetId, filter, sort, table]);
  const query = useQuery(
    useCallback(() => exports.openTable(source), [exports, source]),
    ['datasets'],
  );

  if (query.data) return <TableExportForm source={source} table={query.data} />;
  return (
    <Screen title="Export">
      <QueryView query={query} />
    </Screen>
  );
};

export default ExportScreen;
