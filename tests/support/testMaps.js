import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/**
 * A stand-in for `device/maps.js`. Its components pass their props to views with the test ids
 * 'tile-map', 'tile-marker' and 'tile-polyline', and `animateToRegion` records the camera's moves.
 */
export function createTestMaps({ hasAndroidApiKey = true } = {}) {
  const animateToRegion = jest.fn();
  const MapView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ animateToRegion }));
    return <View testID="tile-map" {...props} />;
  };
  const Marker = (props) => <View testID="tile-marker" {...props} />;
  const Polyline = (props) => <View testID="tile-polyline" {...props} />;
  return { MapView, Marker, Polyline, hasAndroidApiKey, animateToRegion };
}
