import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from '../AppText';
import ChartView from '../charts/ChartView';
import { countExportPages } from '../charts/renderers';

const CHART_WIDTH = 600;

/** One page of an exported chart. */
const ChartPage = ({ model, pageIndex }) => {
  const pageCount = countExportPages(model);
  return (
    <View style={styles.page}>
      <ChartView model={model} mode="export" width={CHART_WIDTH} pageIndex={pageIndex} />
      {pageCount > 1 && (
        <AppText variant="caption" color="secondaryText" style={styles.number}>
          Part {pageIndex + 1} of {pageCount}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { width: CHART_WIDTH, gap: spacing.sm },
  number: { textAlign: 'right' },
});

export default ChartPage;
