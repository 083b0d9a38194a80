import Constants from 'expo-constants';
import MapView, { Marker, Polyline } from 'react-native-maps';

export const maps = {
  MapView,
  Marker,
  Polyline,
  hasAndroidApiKey: Constants.expoConfig?.extra?.hasAndroidMapsApiKey === true,
};
