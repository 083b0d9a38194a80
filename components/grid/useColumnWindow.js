import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { getColumnRange, layOutColumns } from './gridLayout';
import { useScrollValue } from './useScrollValue';

// Less than the columns' overscan, so that the drawn columns always cover the viewport.
const SCROLL_STEP = 80;

/**
 * Lays out the columns of `source` and follows the horizontal scroll view. `columns` are those to
 * draw. Each new `revealedColumnId` is scrolled into view.
 */
export function useColumnWindow(source, viewportWidth, revealedColumnId) {
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const [steppedX, setSteppedX] = useState(0);
  const [scrollX, handleScroll] = useScrollValue(
    'x',
    useCallback((x) => setSteppedX(Math.round(x / SCROLL_STEP) * SCROLL_STEP), []),
  );
  const layout = useMemo(
    () => layOutColumns(source, viewportWidth, fontScale),
    [source, viewportWidth, fontScale],
  );
  const [start, end] = getColumnRange(layout, steppedX, viewportWidth);
  const columns = useMemo(() => layout.columns.slice(start, end), [layout, start, end]);

  const revealColumn = useEffectEvent((columnId) => {
    const column = layout.columns.find(({ id }) => id === columnId);
    if (!column) return;
    const x = Math.max(0, column.left + column.width - viewportWidth);
    scrollViewRef.current.scrollTo({ x, animated: false });
  });
  // A scroll view ignores an offset until it has been laid out, which sets `viewportWidth`.
  useEffect(() => {
    if (viewportWidth > 0) revealColumn(revealedColumnId);
  }, [revealedColumnId, viewportWidth]);

  return { scrollViewRef, layout, columns, scrollX, handleScroll };
}
