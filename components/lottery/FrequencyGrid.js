import { StyleSheet, View } from 'react-native';

import { getShadeIndex } from '../../analysis/lottery/frequencyModel';
import { useTheme } from '../../theme';
import { formatCount } from '../../utils/formatNumber';
import AppText from '../AppText';
import Card from '../Card';
import BallGrid from './BallGrid';

/** A card with every number of a pool, shaded by how often it was drawn. */
const FrequencyGrid = ({ frequencies: { pool, entries, ranking }, onPress }) => {
  const { intensityColors } = useTheme();

  function describeBall(number) {
    const { count } = entries[number - pool.min];
    return { tone: getShadeIndex(count, ranking), label: `${number}, drawn ${formatCount(count, 'time')}` };
  }

  const renderLegendLabel = ({ count }) => (
    <AppText variant="caption" color="secondaryText">
      {formatCount(count, 'time')}
    </AppText>
  );

  return (
    <Card>
      <BallGrid pool={pool} describeBall={describeBall} onPress={onPress} />
      <View aria-hidden style={styles.legend}>
        {renderLegendLabel(ranking[ranking.length - 1])}
        <View style={styles.scale}>
          {intensityColors.map((backgroundColor) => (
            <View key={backgroundColor} style={[styles.step, { backgroundColor }]} />
          ))}
        </View>
        {renderLegendLabel(ranking[0])}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  scale: { flexDirection: 'row', flexShrink: 1, width: 120, borderRadius: 4, overflow: 'hidden' },
  step: { flex: 1, height: 8 },
});

export default FrequencyGrid;
