import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { buildGraticule } from '../../../analysis/charts/maps/graticule';
import { projectToScreen } from '../../../analysis/charts/maps/viewport';
import Touchable from '../../Touchable';
import BordersLayer from './BordersLayer';
import DataLayer from './DataLayer';
import { GraticuleLabels, GraticuleLines } from './Graticule';
import { measureMarker } from './markerAppearance';
import MarkerGlyph from './MarkerGlyph';

const GridMarker = ({ marker, viewport, onPress }) => {
  const { left, top } = projectToScreen(viewport, marker);
  const { width, anchorTop } = measureMarker(marker);
  const style = [
    styles.marker,
    marker.isSelected && styles.selectedMarker,
    { transform: [{ translateX: left - width / 2 }, { translateY: top - anchorTop }] },
  ];
  const glyph = <MarkerGlyph marker={marker} />;
  if (!onPress) return <View style={style}>{glyph}</View>;
  return (
    <Touchable
      aria-label={marker.label}
      aria-selected={marker.isSelected}
      onPress={() => onPress(marker)}
      style={style}
    >
      {glyph}
    </Touchable>
  );
};

/** The coordinate grid with `scene`, which was built for `viewport`, as it appears in `liveViewport`. */
const GridDrawing = ({ model, scene, viewport, liveViewport = viewport, onPressMarker }) => {
  const { width, height } = viewport;
  const graticule = buildGraticule(liveViewport);
  return (
    <View testID="grid-map" style={{ width, height }}>
      <View accessible role="img" aria-label={model.summary}>
        <Svg width={width} height={height}>
          <BordersLayer viewport={liveViewport} />
          <GraticuleLines graticule={graticule} width={width} height={height} />
          <DataLayer
            model={model}
            dotGroups={scene.dotGroups}
            lineIndexes={scene.lineIndexes}
            viewport={viewport}
            liveViewport={liveViewport}
          />
          <GraticuleLabels graticule={graticule} viewport={liveViewport} unitSystem={model.unitSystem} />
        </Svg>
      </View>
      {scene.markers.map((marker) => (
        <GridMarker key={marker.index} marker={marker} viewport={liveViewport} onPress={onPressMarker} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, left: 0 },
  selectedMarker: { zIndex: 1 },
});

export default GridDrawing;
