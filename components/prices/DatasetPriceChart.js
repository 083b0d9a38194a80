import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { toColumnOption } from '../../data/columnTypes';
import { useServices, useSnackbar } from '../../hooks/contexts';
import { useChartModel } from '../../hooks/useChartModel';
import { useTask } from '../../hooks/useTask';
import { truncateName } from '../../utils/names';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import PickerSheet from '../PickerSheet';
import CompareSheet from './CompareSheet';
import PriceChartFrame from './PriceChartFrame';

// Chooses among the columns of `type`, and is absent when there is no choice.
const ColumnChip = ({ label, type, columns, columnId, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const options = columns.filter((column) => column.type === type).map(toColumnOption);
  if (options.length < 2) return null;
  const name = options.find(({ value }) => value === columnId)?.label ?? 'None';
  return (
    <>
      <Chip icon="chevron-down" label={`${label}: ${name}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet
          title={label}
          options={options}
          value={columnId}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

/** The live chart of `dataset`, starting from the draft `chart`. */
const DatasetPriceChart = ({ dataset, chart: initialChart }) => {
  const navigation = useNavigation();
  const { charts } = useServices();
  const showSnackbar = useSnackbar();
  const [chart, setChart] = useState(initialChart);
  const [savedChart, setSavedChart] = useState(null);
  const [isComparing, setIsComparing] = useState(false);
  const query = useChartModel(chart);
  const saveTask = useTask();
  const { config } = chart;

  const updateConfig = (fields) =>
    setChart((current) => ({ ...current, config: { ...current.config, ...fields } }));

  // A new option updates the saved chart; another price column or asset is a chart of its own.
  const handleSave = () =>
    saveTask.run(async () => {
      const name = truncateName((await charts.loadChartModel(chart)).title);
      const id = await charts.saveChart({
        ...chart,
        name,
        id: savedChart?.name === name ? savedChart.id : undefined,
      });
      setSavedChart({ id, name, config });
      showSnackbar({ message: 'Saved to Charts' });
    });

  function handleCompare(comparedSeries) {
    const { xColumnId, yColumnIds, groupColumnId, range } = config;
    navigation.navigate('ChartBuilder', {
      datasetId: dataset.id,
      type: 'comparison',
      config: { xColumnId, yColumnIds, groupColumnId, range },
      comparedSeries: [comparedSeries],
    });
  }

  return (
    <PriceChartFrame
      query={query}
      saveTask={saveTask}
      isSaved={savedChart?.config === config}
      onSave={handleSave}
      onExport={() => navigation.navigate('ChartExport', { chart })}
      onFullScreen={() => navigation.navigate('FullScreenChart', { chart })}
      onChangeConfig={updateConfig}
    >
      <ChipRow>
        <ColumnChip
          label="Column"
          type="number"
          columns={dataset.columns}
          columnId={config.yColumnIds[0]}
          onChange={(columnId) => updateConfig({ yColumnIds: [columnId] })}
        />
        <ColumnChip
          label="Date"
          type="date"
          columns={dataset.columns}
          columnId={config.xColumnId}
          onChange={(xColumnId) => updateConfig({ xColumnId })}
        />
        {!query.data?.emptyMessage && (
          <>
            <Chip icon="git-compare-outline" label="Compare" onPress={() => setIsComparing(true)} />
            <Chip
              icon="list-outline"
              label="Table"
              aria-label="View as table"
              onPress={() => navigation.navigate('ChartTable', { chart })}
            />
          </>
        )}
      </ChipRow>
      {isComparing && (
        <CompareSheet chart={chart} onChoose={handleCompare} onClose={() => setIsComparing(false)} />
      )}
    </PriceChartFrame>
  );
};

export default DatasetPriceChart;
