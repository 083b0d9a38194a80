import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { getChartDefinition } from '../../analysis/charts/registry';
import { createThemedStyles } from '../../theme';
import { getChartRenderer } from '../charts/renderers';
import IconButton from '../IconButton';
import SegmentedControl from '../SegmentedControl';
import TotalsRowSwitch from '../TotalsRowSwitch';
import ChartOptionFields from './ChartOptionFields';
import ChartRoleFields from './ChartRoleFields';
import ChartTypePicker from './ChartTypePicker';

const TABS = [
  { value: 'type', label: 'Type' },
  { value: 'columns', label: 'Columns' },
  { value: 'options', label: 'Options' },
];
const CONTENT_HEIGHTS = { short: 100, tall: 176 };
const MIN_TALL_WINDOW_HEIGHT = 700;

/** The Chart Builder's settings, pinned below the chart so that it stays visible. */
const ChartSettingsPanel = ({ store, dataset, defaultTitle, startsOpen }) => {
  const styles = useStyles();
  const { chart, selectType, updateConfig, updateChart } = useStore(store);
  const [tab, setTab] = useState(startsOpen ? 'type' : null);
  const height = CONTENT_HEIGHTS[useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT ? 'tall' : 'short'];
  const definition = getChartDefinition(chart.type);
  const { Settings } = getChartRenderer(chart.type);
  const fieldProps = { definition, config: chart.config, columns: dataset.columns, onChange: updateConfig };

  return (
    <>
      <View style={styles.bar}>
        <View style={styles.tabs}>
          <SegmentedControl label="Chart settings" options={TABS} value={tab} onChange={setTab} />
        </View>
        <IconButton
          icon={tab ? 'chevron-down' : 'chevron-up'}
          label={tab ? 'Hide settings' : 'Show settings'}
          color="secondaryText"
          onPress={() => setTab(tab ? null : 'type')}
        />
      </View>
      {tab && (
        <ScrollView
          key={tab}
          keyboardShouldPersistTaps="handled"
          style={[styles.scroll, { height }]}
          contentContainerStyle={styles.content}
        >
          {tab === 'type' && (
            <ChartTypePicker
              columns={dataset.columns}
              selectedType={chart.type}
              height={height}
              onSelect={selectType}
            />
          )}
          {tab === 'columns' && <ChartRoleFields {...fieldProps} />}
          {tab === 'columns' && Settings && (
            <Settings chart={chart} dataset={dataset} onChange={updateChart} />
          )}
          {tab === 'options' && <ChartOptionFields {...fieldProps} defaultTitle={defaultTitle} />}
          {tab === 'options' && <TotalsRowSwitch dataset={dataset} />}
        </ScrollView>
      )}
    </>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.md },
  tabs: { flex: 1 },
  scroll: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginBottom: -spacing.md },
  content: { paddingHorizontal: spacing.gutter, paddingTop: 2, paddingBottom: spacing.sm, gap: spacing.sm },
}));

export default ChartSettingsPanel;
