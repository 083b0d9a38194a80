import { useLayoutEffect, useRef, useState } from 'react';

import { clamp, getWindowStart, ROW_HEIGHT, snapPosition } from './gridLayout';

/**
 * Scrolls a table of `rowCount` rows through a scroll view that holds only a window of them.
 * `windowStart` is the position of the window's first row, and `topPosition` that of the viewport's.
 */
export function useRowWindow(rowCount, viewportHeight) {
  const scrollViewRef = useRef(null);
  const [{ windowStart, jump }, setWindow] = useState({ windowStart: 0, jump: null });
  const [topPosition, setTopPosition] = useState(0);
  const maxPosition = Math.max(0, rowCount - viewportHeight / ROW_HEIGHT);

  // The offset is applied in the commit that moves the rows, so that both appear together.
  useLayoutEffect(() => {
    if (jump) scrollViewRef.current?.scrollTo({ y: jump.offset, animated: false });
  }, [jump]);

  function scrollToPosition(requestedPosition) {
    const position = clamp(requestedPosition, 0, maxPosition);
    const nextStart = getWindowStart(position, windowStart, rowCount);
    setWindow({ windowStart: nextStart, jump: { offset: (position - nextStart) * ROW_HEIGHT } });
    setTopPosition(snapPosition(position));
  }

  function handleScroll(offset) {
    const position = windowStart + offset / ROW_HEIGHT;
    if (getWindowStart(position, windowStart, rowCount) === windowStart)
      setTopPosition(snapPosition(position));
    else scrollToPosition(position);
  }

  return { scrollViewRef, windowStart, topPosition, maxPosition, scrollToPosition, handleScroll };
}
