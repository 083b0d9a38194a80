import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/tokens';
import AppText from '../../AppText';
import { TEMPERATURE_COLORS } from './markerAppearance';

const TemperatureLegend = ({ model: { coldest, warmest } }) => {
  if (coldest.temperature === warmest.temperature) return null;
  return (
    <View
      accessible
      aria-label={`Colours run from blue at ${coldest.temperatureText} to orange at ${warmest.temperatureText}`}
      style={styles.legend}
    >
      <AppText variant="caption" color="secondaryText" isTabular>
        {coldest.temperatureText}
      </AppText>
      <View style={styles.steps}>
        {TEMPERATURE_COLORS.map(({ fill }) => (
          <View key={fill} style={[styles.step, { backgroundColor: fill }]} />
        ))}
      </View>
      <AppText variant="caption" color="secondaryText" isTabular>
        {warmest.temperatureText}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  steps: { flex: 1, flexDirection: 'row', gap: 2 },
  step: { flex: 1, height: 6, borderRadius: 3 },
});

export default TemperatureLegend;
