import { StyleSheet, View } from 'react-native';

import { findNextPoint, findSplitViewport } from '../../../analysis/charts/maps/clusters';
import { containsBounds, revealPoint } from '../../../analysis/charts/maps/viewport';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useSelection } from '../../../hooks/useSelection';
import { useTheme } from '../../../theme';
import { spacing } from '../../../theme/tokens';
import ChartReadout from '../ChartReadout';
import GridMap from './GridMap';
import MapFrame from './MapFrame';
import MapLegend from './MapLegend';
import MapToolbar from './MapToolbar';
import { MARKER_STYLES_BY_TYPE } from './markerAppearance';
import NoteList from './NoteList';
import TileMap from './TileMap';
import { useMapScene } from './useMapScene';
import { useMapSource } from './useMapSource';
import { useMapViewport } from './useMapViewport';

// Markers need more room than the marks of a plot.
const CARD_HEIGHT_FACTOR = 1.2;
const SIDE_PANEL_WIDTH = 260;

/** A map in a card or in full screen: the readout, the tiles or the grid, the controls and the notes. */
const InteractiveMap = ({ model, isFullScreen, width, height, onShowRows }) => {
  const { isDark } = useTheme();
  const mapSource = useMapSource();
  const [layoutSize, handleLayout] = useLayoutSize();
  const size = isFullScreen
    ? (layoutSize ?? { width, height })
    : { width, height: Math.round(height * CARD_HEIGHT_FACTOR) };
  const { viewport, setViewport, zoom } = useMapViewport(model.bounds, size.width, size.height);
  const [selectedIndex, toggleSelection, setSelectedIndex] = useSelection(model.points);
  const scene = useMapScene(model, viewport, selectedIndex);
  const selectedPoint = selectedIndex === null ? null : model.getPoint(selectedIndex);

  function handlePressMarker({ cluster, index, shape }) {
    const { splitsClusters } = MARKER_STYLES_BY_TYPE[model.type];
    const splitViewport = splitsClusters && findSplitViewport(model.points, cluster, viewport);
    if (!splitViewport) {
      toggleSelection(findNextPoint(cluster, selectedIndex));
      return;
    }
    setViewport(splitViewport);
    if (shape !== 'bubble') setSelectedIndex(index);
  }

  function handleSelectNote(index) {
    setSelectedIndex(index);
    setViewport(revealPoint(viewport, { x: model.points.xs[index], y: model.points.ys[index] }));
  }

  function renderMap() {
    if (mapSource.source === null || (isFullScreen && !layoutSize)) return null;
    const viewProps = {
      model,
      scene,
      viewport,
      // In a card, drags scroll the screen for as long as the map shows all of the data.
      capturesDrags: isFullScreen || !containsBounds(viewport, model.bounds),
      onChangeViewport: setViewport,
      onPressMarker: handlePressMarker,
    };
    if (mapSource.source !== 'tiles') return <GridMap {...viewProps} />;
    // Google Maps reads its colour scheme only when it is created.
    return <TileMap key={`${model.type} ${isDark}`} {...viewProps} onTimeout={mapSource.reportTimeout} />;
  }

  const hasSidePanel = isFullScreen && width > height;
  const hasNotes = model.type === 'note';
  const readout = (
    <ChartReadout
      {...(selectedPoint ?? model).readout}
      columnCount={1}
      actionLabel="Open row"
      onShowRows={selectedPoint && onShowRows && (() => onShowRows({ rowIndex: selectedPoint.rowIndex }))}
    />
  );

  return (
    <View style={[isFullScreen && { height }, hasSidePanel && styles.columns]}>
      {!hasSidePanel && readout}
      <MapFrame onLayout={handleLayout} style={isFullScreen ? styles.fullScreenMap : size}>
        <View style={StyleSheet.absoluteFill}>{renderMap()}</View>
      </MapFrame>
      <View style={hasSidePanel ? styles.sidePanel : isFullScreen && hasNotes && styles.notesPanel}>
        {hasSidePanel && readout}
        <MapLegend model={model} />
        <MapToolbar mapSource={mapSource} viewport={viewport} zoom={zoom} />
        {hasNotes && (
          <NoteList
            key={model.points.xs.length}
            model={model}
            selectedIndex={selectedIndex}
            isScrollable={isFullScreen}
            onSelect={handleSelectNote}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  fullScreenMap: { flex: 5 },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  notesPanel: { flex: 4 },
});

export default InteractiveMap;
