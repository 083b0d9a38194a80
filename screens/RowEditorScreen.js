import { useCallback, useEffect, useState } from 'react';

import QueryView from '../components/QueryView';
import RowForm from '../components/rowEditor/RowForm';
import Screen from '../components/Screen';
import { useServices } from '../hooks/contexts';
import { useQuery } from '../hooks/useQuery';

/** Without `rowIndex` it adds a row. Previous and Next follow the order of `view`. */
const RowEditorScreen = ({ navigation, route }) => {
  const { datasetId, rowIndex, view } = route.params;
  const { data } = useServices();
  const [isClosing, setIsClosing] = useState(false);
  const query = useQuery(
    useCallback(() => data.loadRow(datasetId, rowIndex, view), [data, datasetId, rowIndex, view]),
    ['datasets'],
  );

  // Leaving after a render lets the discard guard see that nothing is unsaved.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  if (!query.data) {
    return (
      <Screen title="Row">
        {!isClosing && <QueryView query={query} errorTitle="This row could not be opened" />}
      </Screen>
    );
  }
  return (
    <RowForm
      key={query.data.index}
      row={query.data}
      isBusy={query.isLoading}
      isClosing={isClosing}
      onOpenRow={(nextRowIndex) => navigation.setParams({ rowIndex: nextRowIndex })}
      onClose={() => setIsClosing(true)}
    />
  );
};

export default RowEditorScreen;
