import { StyleSheet, View } from 'react-native';

import { canDrawBorders } from '../../../analysis/charts/maps/borders';
import { useSetting } from '../../../stores/settingsStore';
import { spacing } from '../../../theme/tokens';
import AppText from '../../AppText';
import Button from '../../Button';
import Chip from '../../Chip';
import Icon from '../../Icon';
import ZoomControls from '../ZoomControls';

export const BORDERS_CREDIT = 'Borders: Natural Earth.';

const NOTICES_BY_SOURCE = {
  offline: { icon: 'cloud-offline-outline', message: 'You are offline. Map tiles need a connection.' },
  timedOut: {
    icon: 'cloud-offline-outline',
    message: 'The map did not load. Map tiles need a connection.',
    actionLabel: 'Try again',
  },
  unsupported: { icon: 'grid-outline', message: 'This build has no map tiles.' },
  chosen: { icon: 'grid-outline', message: 'The grid works without a connection.', actionLabel: 'Show map' },
};

const MapNotice = ({ icon, message, actionLabel, onAction }) => (
  <View style={styles.notice}>
    <Icon name={icon} size={16} />
    <AppText variant="caption" color="secondaryText" style={styles.message}>
      {message}
    </AppText>
    {actionLabel && <Button label={actionLabel} variant="plain" isCompact onPress={onAction} />}
  </View>
);

/** The controls under a map, and the reason when it is a grid. `mapSource` comes from `useMapSource`. */
const MapToolbar = ({ mapSource: { source, showGrid, showTiles }, viewport, zoom }) => {
  const [showsBorders, setShowsBorders] = useSetting('showsMapBorders');
  const gridNotice = NOTICES_BY_SOURCE[source];
  return (
    <View style={styles.toolbar}>
      <View style={styles.controls}>
        {source === 'tiles' && <Chip icon="grid-outline" label="Show grid" onPress={showGrid} />}
        {gridNotice && (
          <Chip
            role="switch"
            aria-checked={showsBorders}
            aria-selected={undefined}
            icon={showsBorders ? 'checkmark' : 'earth-outline'}
            label="Borders"
            isSelected={showsBorders}
            onPress={() => setShowsBorders(!showsBorders)}
          />
        )}
        <View style={styles.zoom}>
          <ZoomControls zoom={zoom} />
        </View>
      </View>
      {gridNotice && <MapNotice {...gridNotice} onAction={showTiles} />}
      {gridNotice && showsBorders && (
        <MapNotice
          icon="earth-outline"
          message={canDrawBorders(viewport) ? BORDERS_CREDIT : 'Zoom out to see the borders.'}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs, paddingTop: spacing.xs },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  zoom: { flexGrow: 1, marginRight: -spacing.sm },
  notice: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});

export default MapToolbar;
