import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import Card from '../Card';
import ChartActions from '../charts/ChartActions';
import ChartView from '../charts/ChartView';
import ErrorBanner from '../ErrorBanner';
import QueryView from '../QueryView';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';

/** The screen around the model that `query` loads. `children` stand above it; other props go to `ChartActions`. */
const PriceChartFrame = ({ query, saveTask, onChangeConfig, children, ...actionProps }) => {
  const isDrawable = Boolean(query.data) && !query.data.emptyMessage;
  return (
    <Screen
      title="Live chart"
      actions={<ChartActions isDrawable={isDrawable} isSaving={saveTask.isRunning} {...actionProps} />}
    >
      <QueryView query={query} loadingMessage="Drawing the chart…" errorTitle="The chart could not be drawn">
        {(model) => (
          <ScrollContent contentStyle={styles.content}>
            <ErrorBanner error={saveTask.error} />
            {children}
            <Card aria-busy={query.isLoading}>
              <ChartView model={model} onChangeConfig={onChangeConfig} />
            </Card>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { padding: spacing.md, paddingTop: spacing.sm, gap: spacing.sm },
});

export default PriceChartFrame;
