import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/tokens';
import AppText from '../../AppText';
import Icon from '../../Icon';
import { FINISH_COLORS, START_COLORS, TEMPERATURE_COLORS } from './markerAppearance';

const ROUTE_ENDS = [
  { label: 'Start', icon: 'play', colors: START_COLORS },
  { label: 'Finish', icon: 'flag', colors: FINISH_COLORS },
];

const RouteLegend = () => (
  <View style={styles.legend}>
    {ROUTE_ENDS.map(({ label, icon, colors }) => (
      <View key={label} style={styles.routeEnd}>
        <View style={[styles.routeIcon, { backgroundColor: colors.fill }]}>
          <Icon name={icon} size={10} color={colors.content} />
        </View>
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
      </View>
    ))}
  </View>
);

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

const MapLegend = ({ model }) => {
  if (model.type === 'route') return <RouteLegend />;
  return model.type === 'weather' ? <TemperatureLegend model={model} /> : null;
};

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  steps: { flex: 1, flexDirection: 'row', gap: 2 },
  step: { flex: 1, height: 6, borderRadius: 3 },
  routeEnd: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingRight: spacing.sm },
  routeIcon: { width: 18, height: 18, alignItems: 'center', justifyContent: 'center', borderRadius: 9 },
});

export default MapLegend;
