import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { convertRegionToViewport, convertViewportToRegion } from '../../../analysis/charts/maps/viewport';
import { useAdapters } from '../../../hooks/contexts';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { useTheme } from '../../../theme';
import { getRouteStrokes } from './routeStrokes';
import TileMarker from './TileMarker';

const TILE_TIMEOUT_MS = 10_000;
const CAMERA_ANIMATION_MS = 300;
// `zIndex` also orders the native children, so all markers share one, above the route's strokes.
const MARKER_Z_INDEX = 3;

/**
 * Returns `markers` with those already on the map first, in their old order. On Android,
 * react-native-maps loses track of a child when another is inserted before it.
 */
function useAppendOnlyOrder(markers) {
  const [state, setState] = useState({ markers, orderedMarkers: markers });
  if (state.markers === markers) return state.orderedMarkers;
  const positionsByKey = new Map(state.orderedMarkers.map(({ key }, position) => [key, position]));
  const getPosition = ({ key }) => positionsByKey.get(key) ?? positionsByKey.size;
  const orderedMarkers = [...markers].sort((first, second) => getPosition(first) - getPosition(second));
  setState({ markers, orderedMarkers });
  return orderedMarkers;
}

/**
 * Returns the handler of `onMapLoaded`, and calls `onTimeout` if it stays uncalled. Only Google Maps
 * reports a load, and not while it is covered or being moved, so a new `viewport` restarts the wait.
 */
function useTileTimeout(viewport, onTimeout) {
  const [hasLoaded, setHasLoaded] = useState(false);
  const isWaiting = useIsScreenFocused() && Platform.OS === 'android' && !hasLoaded;
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setTimeout(onTimeout, TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, viewport, onTimeout]);
  return () => setHasLoaded(true);
}

/** The phone's own map. It follows `viewport`, and reports the user's moves to `onChangeViewport`. */
const TileMap = ({ model, scene, viewport, capturesDrags, onChangeViewport, onPressMarker, onTimeout }) => {
  const { MapView, Polyline } = useAdapters().maps;
  const theme = useTheme();
  const animationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const mapRef = useRef(null);
  const shownViewportRef = useRef(viewport);
  const [initialRegion] = useState(() => convertViewportToRegion(viewport));
  const [isReady, setIsReady] = useState(false);
  const markers = useAppendOnlyOrder(scene.markers);
  const handleMapLoaded = useTileTimeout(viewport, onTimeout);
  const { getLineCoordinate } = model;
  const { lineIndexes } = scene;
  const coordinates = useMemo(() => lineIndexes?.map(getLineCoordinate), [lineIndexes, getLineCoordinate]);

  useEffect(() => {
    if (!isReady || shownViewportRef.current === viewport) return;
    shownViewportRef.current = viewport;
    mapRef.current.animateToRegion(convertViewportToRegion(viewport), animationMs);
  }, [isReady, viewport, animationMs]);

  function handleRegionChangeComplete(region) {
    const hasCenterLatitude = Platform.OS === 'ios';
    shownViewportRef.current = convertRegionToViewport(region, viewport, { hasCenterLatitude });
    onChangeViewport(shownViewportRef.current);
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      scrollEnabled={capturesDrags}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      zoomControlEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={handleMapLoaded}
      onRegionChangeComplete={handleRegionChangeComplete}
    >
      {coordinates &&
        getRouteStrokes(theme).map(({ name, color, width }, index) => (
          <Polyline
            key={name}
            coordinates={coordinates}
            strokeColor={color}
            strokeWidth={width}
            lineCap="round"
            lineJoin="round"
            zIndex={index + 1}
          />
        ))}
      {markers.map((marker) => (
        <TileMarker key={marker.key} marker={marker} zIndex={MARKER_Z_INDEX} onPress={onPressMarker} />
      ))}
    </MapView>
  );
};

export default TileMap;
