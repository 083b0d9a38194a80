import { StyleSheet, View } from 'react-native';

import IconButton from '../IconButton';

const ZOOM_FACTOR = 2;

/** Buttons for `zoom` from `useZoom`, for people who cannot pinch. */
const ZoomControls = ({ zoom, isVertical = false }) => (
  <View style={isVertical ? styles.column : styles.row}>
    <IconButton
      icon="add-circle-outline"
      label="Zoom in"
      disabled={!zoom.canZoomIn}
      onPress={() => zoom.zoomBy(ZOOM_FACTOR)}
    />
    <IconButton
      icon="remove-circle-outline"
      label="Zoom out"
      disabled={!(zoom.canZoomOut ?? zoom.isZoomed)}
      onPress={() => zoom.zoomBy(1 / ZOOM_FACTOR)}
    />
    <IconButton icon="scan-outline" label="Reset zoom" disabled={!zoom.isZoomed} onPress={zoom.resetZoom} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'flex-end' },
  column: { justifyContent: 'center' },
});

export default ZoomControls;
