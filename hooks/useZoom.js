import { useMemo, useState } from 'react';

const FULL_WINDOW = { start: 0, span: 1 };

function clampWindow(start, span) {
  return span >= 1 ? FULL_WINDOW : { start: Math.min(1 - span, Math.max(0, start)), span };
}

/**
 * Holds the visible part of an x axis, magnified at most `maxScale` times. The result keeps its
 * identity until that part changes. Ratios are fractions of the plot's width.
 */
export function useZoom(maxScale) {
  const [{ start, span }, setWindow] = useState(FULL_WINDOW);
  return useMemo(() => {
    const minSpan = 1 / Math.max(1, maxScale);
    return {
      isZoomed: span < 1,
      canZoomIn: span > minSpan,
      getVisibleDomain: ([min, max]) =>
        span < 1 ? [min + (max - min) * start, min + (max - min) * (start + span)] : [min, max],
      zoomBy: (factor, focusRatio = 0.5) =>
        setWindow((current) => {
          const nextSpan = Math.max(minSpan, current.span / factor);
          return clampWindow(current.start + (current.span - nextSpan) * focusRatio, nextSpan);
        }),
      panBy: (distanceRatio) =>
        setWindow((current) => clampWindow(current.start - distanceRatio * current.span, current.span)),
      resetZoom: () => setWindow(FULL_WINDOW),
    };
  }, [start, span, maxScale]);
}
