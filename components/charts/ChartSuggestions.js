import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';

import { getChartDefinition } from '../../analysis/charts/registry';
import { useServices } from '../../hooks/contexts';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useQuery } from '../../hooks/useQuery';
import { createThemedStyles } from '../../theme';
import AppText from '../AppText';
import ErrorBanner from '../ErrorBanner';
import Touchable from '../Touchable';
import ChartThumbnail from './ChartThumbnail';

const THUMBNAIL_HEIGHT = 52;
const CARD_HEIGHT = 108;
const PLACEHOLDER_KEYS = ['first', 'second', 'third'];

const SuggestionCard = ({ chart, model }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const [size, handleLayout] = useLayoutSize();
  const { label } = getChartDefinition(chart.type);
  return (
    <Touchable
      aria-label={`Suggested ${label} chart: ${model.title}`}
      onPress={() => navigation.navigate('ChartBuilder', chart)}
      style={styles.card}
    >
      <View onLayout={handleLayout} style={styles.thumbnail}>
        {size && (
          <ChartThumbnail type={chart.type} model={model} width={size.width} height={THUMBNAIL_HEIGHT} />
        )}
      </View>
      <View>
        <AppText variant="captionStrong" numberOfLines={1}>
          {label}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {model.title}
        </AppText>
      </View>
    </Touchable>
  );
};

/** A row of up to three drawn charts that suit `dataset`. */
const ChartSuggestions = ({ dataset, style }) => {
  const styles = useStyles();
  const { charts } = useServices();
  const query = useQuery(
    useCallback((options) => charts.loadSuggestions(dataset, options), [charts, dataset]),
  );
  if (query.error) return <ErrorBanner error={query.error} onRetry={query.reload} />;
  if (query.data?.length === 0) {
    return (
      <AppText variant="caption" color="secondaryText" style={style}>
        No chart to suggest. Choose Chart to build one.
      </AppText>
    );
  }
  return (
    <View style={[styles.row, style]}>
      {!query.data &&
        PLACEHOLDER_KEYS.map((key) => (
          <View key={key} aria-hidden style={[styles.card, styles.placeholder]} />
        ))}
      {query.data?.map(({ chart, model }) => (
        <SuggestionCard key={chart.type} chart={chart} model={model} />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    maxWidth: 240,
    minHeight: CARD_HEIGHT,
    padding: spacing.sm,
    gap: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  placeholder: { borderColor: colors.divider, backgroundColor: colors.divider },
  thumbnail: { height: THUMBNAIL_HEIGHT },
}));

export default ChartSuggestions;
