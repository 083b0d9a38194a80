import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { clampNumber } from '../../utils/clampNumber';
import { getWindowStart, ROW_HEIGHT, snapPosition } from './gridLayout';

// Far more than one frame of scrolling covers, and far less than the window moves by.
const MAX_OFFSET_DRIFT = 1_000 * ROW_HEIGHT;

/**
 * Scrolls a table of `rowCount` rows through a scroll view that holds only a window of them.
 * `windowStart` is the position of the window's first row, and `topPosition` that of the viewport's.
 */
export function useRowWindow(rowCount, viewportHeight) {
  const scrollViewRef = useRef(null);
  const pendingOffsetRef = useRef(null);
  const [{ windowStart, jump }, setWindow] = useState({ windowStart: 0, jump: null });
  const [topPosition, setTopPosition] = useState(0);
  const maxPosition = Math.max(0, rowCount - viewportHeight / ROW_HEIGHT);

  // The offset is applied in the commit that moves the rows, so that both appear together.
  useLayoutEffect(() => {
    if (jump) scrollViewRef.current?.scrollTo({ y: jump.offset, animated: false });
  }, [jump]);

  const scrollToPosition = useCallback(
    (requestedPosition) => {
      const position = clampNumber(requestedPosition, 0, maxPosition);
      const nextStart = getWindowStart(position, windowStart, rowCount);
      const offset = (position - nextStart) * ROW_HEIGHT;
      pendingOffsetRef.current = nextStart === windowStart ? null : offset;
      setWindow({ windowStart: nextStart, jump: { offset } });
      setTopPosition(snapPosition(position));
    },
    [maxPosition, rowCount, windowStart],
  );

  const handleScroll = useCallback(
    (offset) => {
      // Events that were in flight when the window moved still carry offsets into the old one.
      if (Math.abs(offset - (pendingOffsetRef.current ?? offset)) > MAX_OFFSET_DRIFT) return;
      pendingOffsetRef.current = null;
      const position = windowStart + offset / ROW_HEIGHT;
      if (getWindowStart(position, windowStart, rowCount) === windowStart)
        setTopPosition(snapPosition(position));
      else scrollToPosition(position);
    },
    [rowCount, scrollToPosition, windowStart],
  );

  return { scrollViewRef, windowStart, topPosition, maxPosition, scrollToPosition, handleScroll };
}
