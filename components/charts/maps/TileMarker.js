import { useEffect, useState } from 'react';

import { useAdapters } from '../../../hooks/contexts';
import { measureMarker } from './markerAppearance';
import MarkerGlyph from './MarkerGlyph';

// Android redraws a tracked marker's bitmap every 40 ms, so tracking stops once the glyph is laid out.
const TRACKING_DURATION_MS = 400;

/** Google Maps places the glyph by `anchor`, and Apple Maps by `centerOffset`. */
const TileMarker = ({ marker, zIndex, onPress }) => {
  const { Marker } = useAdapters().maps;
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  const { height, anchorTop } = measureMarker(marker);

  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={marker.coordinate}
      anchor={{ x: 0.5, y: anchorTop / height }}
      centerOffset={{ x: 0, y: height / 2 - anchorTop }}
      zIndex={zIndex}
      tracksViewChanges={tracksViewChanges}
      accessible
      accessibilityRole="button"
      accessibilityLabel={marker.label}
      onPress={() => onPress(marker)}
    >
      <MarkerGlyph marker={marker} />
    </Marker>
  );
};

export default TileMarker;
