import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { useAdapters } from '../../../hooks/contexts';

/**
 * Decides which view draws a map. `source` is null until the network state is known, then 'tiles'
 * or the reason for the grid: 'offline', 'unsupported', 'timedOut' or 'chosen'.
 */
export function useMapSource() {
  const { maps, network } = useAdapters();
  const [isOnline, setIsOnline] = useState(null);
  const [onlineSource, setOnlineSource] = useState('tiles');

  useEffect(() => {
    // An event may overtake the first reading. If that reading fails, the tiles are worth a try.
    const setInitialState = (value) => setIsOnline((current) => current ?? value);
    network.isOnline().then(setInitialState, () => setInitialState(true));
    return network.subscribe((value) => {
      setIsOnline(value);
      if (!value) setOnlineSource((current) => (current === 'timedOut' ? 'tiles' : current));
    });
  }, [network]);

  function getSource() {
    if (isOnline === null) return null;
    if (!isOnline) return 'offline';
    // Google Maps crashes the app when it is mounted without a key.
    const isSupported = maps.MapView && (Platform.OS !== 'android' || maps.hasAndroidApiKey);
    return isSupported ? onlineSource : 'unsupported';
  }

  return {
    source: getSource(),
    showTiles: () => setOnlineSource('tiles'),
    showGrid: () => setOnlineSource('chosen'),
    reportTimeout: useCallback(() => setOnlineSource('timedOut'), []),
  };
}
