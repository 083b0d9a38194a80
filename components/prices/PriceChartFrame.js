import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import Button from '../Button';
import Card from '../Card';
import ChartView from '../charts/ChartView';
import ErrorBanner from '../ErrorBanner';
import IconButton from '../IconButton';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';

/** The screen around a live chart's `model`. `children` stand above the chart. */
const PriceChartFrame = ({ model, saveTask, isSaved, onSave, onExport, onFullScreen, onChangeConfig, children }) => {
  const isEmpty = Boolean(model.emptyMessage);
  const actions = (
    <>
      {onFullScreen && (
        <IconButton icon="expand-outline" size={22} label="Full screen" disabled={isEmpty} onPress={onFullScreen} />
      )}
      <IconButton icon="share-outline" size={22} label="Export chart" disabled={isEmpty} onPress={onExport} />
      <Button
        label={isSaved ? 'Saved' : 'Save'}
        variant={isSaved ? 'secondary' : 'primary'}
        isCompact
        isBusy={saveTask.isRunning}
        disabled={isEmpty || isSaved}
        onPress={onSave}
        style={styles.save}
      />
    </>
  );
  return (
    <Screen title="Live chart" actions={actions}>
      <ScrollContent contentStyle={styles.content}>
        <ErrorBanner error={saveTask.error} />
        {children}
        <Card>
          <ChartView model={model} onChangeConfig={onChangeConfig} />
        </Card>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { padding: spacing.md, paddingTop: spacing.sm, gap: spacing.sm },
  save: { marginHorizontal: spacing.xs, minWidth: 64 },
});

export default PriceChartFrame;
