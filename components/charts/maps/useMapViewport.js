import { useMemo, useState } from 'react';

import { fitViewport, getMinScale, MAX_SCALE, zoomViewport } from '../../../analysis/charts/maps/viewport';

/**
 * Returns `{ viewport, setViewport, zoom }`; `zoom` drives `ZoomControls`. The viewport fits `bounds`
 * until it is moved, and again when they or `width` change, as on rotation.
 */
export function useMapViewport(bounds, width, height) {
  const [move, setMove] = useState(null);
  const movedViewport = move?.bounds === bounds && move.viewport.width === width ? move.viewport : null;
  const viewport = useMemo(() => {
    if (!movedViewport) return fitViewport(bounds, { width, height });
    return movedViewport.height === height ? movedViewport : { ...movedViewport, height };
  }, [bounds, movedViewport, width, height]);
  const setViewport = (nextViewport) => setMove({ bounds, viewport: nextViewport });

  const zoom = {
    isZoomed: movedViewport !== null,
    canZoomIn: viewport.scale < MAX_SCALE,
    canZoomOut: viewport.scale > getMinScale(viewport),
    zoomBy: (factor) => setViewport(zoomViewport(viewport, factor)),
    resetZoom: () => setMove(null),
  };
  return { viewport, setViewport, zoom };
}
