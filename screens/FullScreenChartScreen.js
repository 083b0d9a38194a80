import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import ChartView from '../components/charts/ChartView';
import IconButton from '../components/IconButton';
import QueryView from '../components/QueryView';
import { useAdapters } from '../hooks/contexts';
import { useChartModel } from '../hooks/useChartModel';
import { useShowRows } from '../hooks/useShowRows';
import { createThemedStyles } from '../theme';

const FullScreenChartScreen = ({ navigation, route }) => {
  const styles = useStyles();
  const { screenOrientation } = useAdapters();
  const [chart, setChart] = useState(route.params.chart);
  const query = useChartModel(chart);
  const showRows = useShowRows(chart);

  useFocusEffect(
    useCallback(() => {
      screenOrientation.allowRotation();
      return () => screenOrientation.lockPortrait();
    }, [screenOrientation]),
  );

  const handleChangeConfig = (fields) => setChart({ ...chart, config: { ...chart.config, ...fields } });

  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.content}>
        <QueryView
          query={query}
          loadingMessage="Drawing the chart…"
          errorTitle="The chart could not be drawn"
        >
          {(model) => (
            <ChartView
              model={model}
              mode="fullScreen"
              onShowRows={showRows}
              onChangeConfig={handleChangeConfig}
            />
          )}
        </QueryView>
        <IconButton
          icon="contract-outline"
          label="Exit full screen"
          onPress={() => navigation.goBack()}
          style={styles.exit}
        />
      </View>
    </SafeAreaView>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  exit: { position: 'absolute', top: 0, right: spacing.xs },
}));

export default FullScreenChartScreen;
