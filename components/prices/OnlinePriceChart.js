import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildPointFields, buildPointModel } from '../../analysis/prices/pricePoints';
import { useServices, useSnackbar } from '../../hooks/contexts';
import { useQuery } from '../../hooks/useQuery';
import { useTask } from '../../hooks/useTask';
import { formatLocalDay } from '../../utils/formatDate';
import { getUserMessage } from '../../utils/messages';
import { truncateName } from '../../utils/names';
import Badge from '../Badge';
import Banner from '../Banner';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import PriceChartFrame from './PriceChartFrame';

/** The live chart of a `result` of `fetchPrices`. */
const OnlinePriceChart = ({ assetId, result: { points, cachedAt, failure }, isRetrying, onRetry }) => {
  const navigation = useNavigation();
  const { prices, charts } = useServices();
  const showSnackbar = useSnackbar();
  const [config, setConfig] = useState({});
  const [saved, setSaved] = useState({});
  const saveTask = useTask();
  const fieldsPromise = useMemo(() => buildPointFields(points), [points]);
  const query = useQuery(
    useCallback(
      async () => buildPointModel(assetId, await fieldsPromise, config),
      [assetId, fieldsPromise, config],
    ),
  );
  const model = query.data;
  // A retry can bring other points, which are then unsaved.
  const { datasetId, chartId, config: savedConfig } = saved.points === points ? saved : {};

  async function saveDatasetOnce(signal) {
    if (datasetId) return datasetId;
    const id = await prices.savePointsAsDataset(assetId, points, { signal });
    setSaved({ points, datasetId: id });
    return id;
  }

  const handleSaveDataset = () =>
    saveTask.run(async ({ signal }) => {
      await saveDatasetOnce(signal);
      showSnackbar({ message: 'Saved to Files' });
    });

  const handleSaveChart = () =>
    saveTask.run(async ({ signal }) => {
      const { chart } = await prices.loadLiveDraft(await saveDatasetOnce(signal));
      const name = truncateName(model.title);
      const id = await charts.saveChart({
        ...chart,
        id: chartId,
        name,
        config: { ...chart.config, ...config },
      });
      setSaved({ points, datasetId: chart.datasetId, chartId: id, config });
      showSnackbar({ message: 'Saved to Charts, with its prices in Files' });
    });

  return (
    <PriceChartFrame
      query={query}
      saveTask={saveTask}
      isSaved={savedConfig === config}
      onSave={handleSaveChart}
      onExport={() => navigation.navigate('ChartExport', { model, datasetId })}
      onChangeConfig={(changes) => setConfig((current) => ({ ...current, ...changes }))}
    >
      {failure && (
        <Banner
          tone="warning"
          message={isRetrying ? 'Getting prices…' : getUserMessage(failure)}
          actionLabel="Try again"
          onAction={onRetry}
        />
      )}
      <ChipRow isWrapped contentStyle={styles.row}>
        {datasetId ? (
          <Chip
            icon="checkmark"
            label="Open dataset"
            onPress={() => navigation.navigate('Dataset', { datasetId })}
          />
        ) : (
          <Chip icon="download-outline" label="Save as dataset" onPress={handleSaveDataset} />
        )}
        {cachedAt && (
          <View>
            <Badge tone="warning" label={`cached ${formatLocalDay(cachedAt)}`} />
          </View>
        )}
      </ChipRow>
    </PriceChartFrame>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});

export default OnlinePriceChart;
