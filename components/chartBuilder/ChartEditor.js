import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getChartDefinition } from '../../analysis/charts/registry';
import { useServices, useSnackbar } from '../../hooks/contexts';
import { useChartModel } from '../../hooks/useChartModel';
import { useShowRows } from '../../hooks/useShowRows';
import { useTask } from '../../hooks/useTask';
import { createChartBuilderStore } from '../../stores/chartBuilderStore';
import { spacing } from '../../theme/tokens';
import { truncateName } from '../../utils/names';
import Card from '../Card';
import ChartActions from '../charts/ChartActions';
import ChartView from '../charts/ChartView';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import DiscardGuard from '../DiscardGuard';
import ErrorBanner from '../ErrorBanner';
import QueryView from '../QueryView';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';
import ChartSettingsPanel from './ChartSettingsPanel';

/** The Chart Builder once its dataset has loaded: the live chart above its settings. */
const ChartEditor = ({ dataset, profile, initialChart, startsWithSettings }) => {
  const navigation = useNavigation();
  const { charts } = useServices();
  const showSnackbar = useSnackbar();
  const [store] = useState(() => createChartBuilderStore(initialChart, profile));
  const { chart, baselineChart, updateChart, updateConfig, markSaved } = useStore(store);
  const modelQuery = useChartModel(chart);
  const showRows = useShowRows(chart);
  const saveTask = useTask();

  const model = modelQuery.data;
  const isDrawable = Boolean(model) && !model.emptyMessage;
  const hasChanges = chart !== baselineChart;
  // Trying types and columns on a new chart is not an edit to protect; typed text is.
  const isWorthKeeping = Boolean(chart.id || chart.config.title || chart.config.unit);
  const isSaved = Boolean(chart.id) && !hasChanges;

  // A filter does not affect the title, and the saved one may no longer suit its column.
  const loadBaselineName = async () =>
    truncateName((await charts.loadChartModel({ ...baselineChart, filter: null })).title);

  const handleSave = () =>
    saveTask.run(async () => {
      const { title } = await charts.loadChartModel(chart);
      // The name follows the title unless the user has renamed the chart.
      const keepsName = chart.id && chart.name !== (await loadBaselineName());
      const name = keepsName ? chart.name : truncateName(title);
      markSaved({ ...chart, name, id: await charts.saveChart({ ...chart, name }) });
      showSnackbar({ message: 'Saved to Charts' });
    });

  const removeFilterChip = chart.filter && (
    <Chip icon="close-circle-outline" label="Remove filter" onPress={() => updateChart({ filter: null })} />
  );

  const headerActions = (
    <ChartActions
      isDrawable={isDrawable}
      isSaved={isSaved}
      isSaving={saveTask.isRunning}
      onFullScreen={() => navigation.navigate('FullScreenChart', { chart })}
      onExport={() => navigation.navigate('ChartExport', { chart })}
      onSave={handleSave}
    />
  );

  return (
    <Screen
      title="Chart"
      subtitle={dataset.name}
      actions={headerActions}
      footer={
        <ChartSettingsPanel
          store={store}
          dataset={dataset}
          defaultTitle={modelQuery.defaultTitle}
          startsOpen={startsWithSettings}
        />
      }
    >
      <QueryView
        query={modelQuery}
        loadingMessage="Drawing the chart…"
        errorTitle="The chart could not be drawn"
      >
        {() => (
          <ScrollContent contentStyle={styles.content}>
            <ErrorBanner error={saveTask.error} onRetry={handleSave} />
            <Card
              // A change of opacity would otherwise move the chart to another native parent.
              collapsable={false}
              aria-busy={modelQuery.isLoading}
              style={modelQuery.isLoading && model.type !== chart.type && styles.stale}
            >
              <ChartView key={model.type} model={model} onShowRows={showRows} onChangeConfig={updateConfig} />
            </Card>
            <ChipRow isWrapped>
              {isDrawable && getChartDefinition(model.type).buildTable && (
                <Chip
                  icon="list-outline"
                  label="View as table"
                  onPress={() => navigation.navigate('ChartTable', { chart })}
                />
              )}
              {removeFilterChip}
            </ChipRow>
          </ScrollContent>
        )}
      </QueryView>
      {modelQuery.error && chart.filter && <View style={styles.errorAction}>{removeFilterChip}</View>}
      <DiscardGuard
        hasChanges={hasChanges && isWorthKeeping}
        message="Your changes to this chart have not been saved."
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { padding: spacing.md, gap: spacing.sm },
  errorAction: { alignItems: 'center', padding: spacing.md },
  stale: { opacity: 0.5 },
});

export default ChartEditor;
