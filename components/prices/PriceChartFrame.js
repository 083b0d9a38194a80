import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import Card from '../Card';
import ChartActions from '../charts/ChartActions';
import ChartView from '../charts/ChartView';
import ErrorBanner from '../ErrorBanner';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';

/** The screen around a live chart's `model`. `children` stand above it; other props go to `ChartActions`. */
const PriceChartFrame = ({ model, saveTask, onChangeConfig, children, ...actionProps }) => (
  <Screen
    title="Live chart"
    actions={<ChartActions isDrawable={!model.emptyMessage} isSaving={saveTask.isRunning} {...actionProps} />}
  >
    <ScrollContent contentStyle={styles.content}>
      <ErrorBanner error={saveTask.error} />
      {children}
      <Card>
        <ChartView model={model} onChangeConfig={onChangeConfig} />
      </Card>
    </ScrollContent>
  </Screen>
);

const styles = StyleSheet.create({
  content: { padding: spacing.md, paddingTop: spacing.sm, gap: spacing.sm },
});

export default PriceChartFrame;
