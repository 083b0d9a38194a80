import { range } from 'd3-array';
import { useEffectEvent, useLayoutEffect, useMemo } from 'react';
import { Animated, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createThemedStyles } from '../../theme';
import ErrorBanner from '../ErrorBanner';
import FastScroller from './FastScroller';
import GridHeader from './GridHeader';
import { getRowRange, getWindowRowCount, ROW_HEIGHT } from './gridLayout';
import GridRow from './GridRow';
import OverflowShadow from './OverflowShadow';
import RowNumber from './RowNumber';
import { useColumnWindow } from './useColumnWindow';
import { useRowPages } from './useRowPages';
import { useRowWindow } from './useRowWindow';
import { useScrollValue } from './useScrollValue';

// Rows that stay visible above the row of a jump.
const JUMP_CONTEXT_ROW_COUNT = 2;

/**
 * A virtualized table over `source`, from `services.data.openRowSource`, with a pinned header and
 * pinned row numbers. It scrolls to each new `jump`, `{ rowNumber }`, and highlights that row.
 */
const DataGrid = ({ source, jump, revealedColumnId, headerHint, onPressRow, onPressColumn }) => {
  const styles = useStyles();
  const { dataset, view, rowCount } = source;
  const [gridSize, handleGridLayout] = useLayoutSize();
  const [bodySize, handleBodyLayout] = useLayoutSize();
  const viewportWidth = gridSize?.width ?? 0;
  const viewportHeight = bodySize?.height ?? 0;

  const {
    scrollViewRef: horizontalRef,
    layout,
    columns,
    scrollX,
    handleScroll: handleScrollX,
  } = useColumnWindow(source, viewportWidth, revealedColumnId);
  const pinnedStyle = useMemo(
    () => ({ width: layout.numberWidth, transform: [{ translateX: scrollX }] }),
    [layout, scrollX],
  );

  const { scrollViewRef: verticalRef, ...rowWindow } = useRowWindow(rowCount, viewportHeight);
  const [scrollY, handleScrollY] = useScrollValue('y', rowWindow.handleScroll);
  const [start, end] = getRowRange(rowWindow.topPosition, viewportHeight, rowCount);
  const { getRow, error, reload } = useRowPages(source, start, end);

  const scrollToTop = useEffectEvent(() => rowWindow.scrollToPosition(0));
  const scrollToRow = useEffectEvent((rowNumber) =>
    rowWindow.scrollToPosition(source.findPosition(rowNumber) - JUMP_CONTEXT_ROW_COUNT),
  );
  useLayoutEffect(() => scrollToTop(), [view]);
  useLayoutEffect(() => {
    if (jump) scrollToRow(jump.rowNumber);
  }, [jump]);

  const slots = range(start, end).map((position) => {
    const row = getRow(position);
    const frame = {
      top: (position - rowWindow.windowStart) * ROW_HEIGHT,
      isStriped: position % 2 === 1,
      isHighlighted: Boolean(row) && row.number === jump?.rowNumber,
    };
    return { position, row, frame };
  });

  return (
    <View onLayout={handleGridLayout} style={styles.grid}>
      <ErrorBanner error={error} onRetry={reload} />
      <Animated.ScrollView
        ref={horizontalRef}
        horizontal
        scrollsToTop={false}
        testID="grid-columns"
        bounces={false}
        overScrollMode="never"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScrollX}
      >
        <View style={{ width: layout.width }}>
          <GridHeader
            columns={columns}
            sort={view.sort}
            hint={headerHint}
            pinnedStyle={pinnedStyle}
            onPressColumn={onPressColumn}
          />
          <View onLayout={handleBodyLayout} style={styles.body}>
            <Animated.ScrollView
              ref={verticalRef}
              scrollsToTop={rowWindow.windowStart === 0}
              testID="grid-rows"
              nestedScrollEnabled
              showsVerticalScrollIndicator={false}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              scrollEventThrottle={16}
              onScroll={handleScrollY}
              style={styles.rows}
              contentContainerStyle={{ height: getWindowRowCount(rowCount) * ROW_HEIGHT }}
            >
              {slots.map(({ position, row, frame }) => (
                <GridRow
                  key={position}
                  row={row}
                  columns={columns}
                  isTotal={row?.index === dataset.totalsRowIndex}
                  onPress={onPressRow}
                  {...frame}
                />
              ))}
              <Animated.View aria-hidden style={[styles.numbers, pinnedStyle]}>
                {slots.map(({ position, row, frame }) => (
                  <RowNumber key={position} number={row?.number} {...frame} />
                ))}
              </Animated.View>
            </Animated.ScrollView>
          </View>
        </View>
      </Animated.ScrollView>
      {gridSize && <OverflowShadow scrollX={scrollX} maxScrollX={layout.width - viewportWidth} />}
      {bodySize && rowCount * ROW_HEIGHT > 2 * viewportHeight && (
        <FastScroller rowWindow={rowWindow} rowCount={rowCount} scrollY={scrollY} height={viewportHeight} />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flex: 1, backgroundColor: colors.card },
  body: { flex: 1 },
  rows: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  numbers: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'none' },
}));

// Not memoized: inside a `memo` component, React 19.2 never updates the closure of `useEffectEvent`.
export default DataGrid;
