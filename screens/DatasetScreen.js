import { useCallback, useState } from 'react';

import Button from '../components/Button';
import ColumnSheet from '../components/columnSheet/ColumnSheet';
import DatasetActionsMenu from '../components/dataset/DatasetActionsMenu';
import DatasetFooter from '../components/dataset/DatasetFooter';
import GoToRowDialog from '../components/dataset/GoToRowDialog';
import GridToolbar from '../components/dataset/GridToolbar';
import { useRowJump } from '../components/dataset/useRowJump';
import EmptyState from '../components/EmptyState';
import DataGrid from '../components/grid/DataGrid';
import IconButton from '../components/IconButton';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import { useRowSource } from '../hooks/useRowSource';
import { formatCount } from '../utils/formatNumber';

const DatasetScreen = ({ navigation, route }) => {
  const { datasetId } = route.params;
  const [view, setView] = useState({});
  const [overlay, setOverlay] = useState(null);
  const query = useRowSource(datasetId, view);
  const dataset = query.data?.dataset;
  const [jump, setJump] = useRowJump(dataset);
  const openColumn = dataset?.columns.find(({ id }) => id === overlay?.columnId);

  const handlePressRow = useCallback(
    (rowIndex) => navigation.navigate('RowEditor', { datasetId, rowIndex, view }),
    [navigation, datasetId, view],
  );
  const handlePressColumn = useCallback((columnId) => setOverlay({ name: 'column', columnId }), []);
  const closeOverlay = () => setOverlay(null);

  function handleSort(sort) {
    setJump(null);
    setView({ sort });
  }

  const renderRows = (source) =>
    source.rowCount === 0 ? (
      <EmptyState
        icon="grid-outline"
        title="No rows"
        message="Add a row, or update this dataset from a file."
      >
        <Button label="Add row" icon="add" onPress={() => handlePressRow()} />
      </EmptyState>
    ) : (
      <>
        <GridToolbar
          dataset={dataset}
          sort={view.sort}
          isSorting={source.view !== view}
          onClearSort={() => handleSort()}
          onGoToRow={() => setOverlay({ name: 'goToRow' })}
        />
        <DataGrid
          source={source}
          jump={jump}
          headerHint="Shows statistics, sorting and settings"
          onPressRow={handlePressRow}
          onPressColumn={handlePressColumn}
        />
      </>
    );

  return (
    <Screen
      title={dataset?.name ?? 'Dataset'}
      subtitle={
        dataset &&
        `${formatCount(dataset.rowCount, 'row')} · ${formatCount(dataset.columns.length, 'column')}`
      }
      actions={
        dataset && (
          <IconButton
            icon="ellipsis-vertical"
            size={22}
            label="More actions"
            onPress={() => setOverlay({ name: 'menu' })}
          />
        )
      }
      footer={dataset && <DatasetFooter dataset={dataset} sort={view.sort} />}
    >
      <QueryView query={query} loadingMessage="Opening the dataset…">
        {renderRows}
      </QueryView>
      {dataset && overlay?.name === 'menu' && (
        <DatasetActionsMenu source={query.data} onClose={closeOverlay} />
      )}
      {openColumn && (
        <ColumnSheet
          dataset={dataset}
          column={openColumn}
          sort={view.sort}
          onSort={handleSort}
          onClose={closeOverlay}
        />
      )}
      {dataset && overlay?.name === 'goToRow' && (
        <GoToRowDialog
          rowCount={dataset.rowCount}
          onSubmit={(rowNumber) => setJump({ rowNumber })}
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
};

export default DatasetScreen;
