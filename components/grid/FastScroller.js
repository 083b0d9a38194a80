import { useMemo, useState } from 'react';
import { Animated, View } from 'react-native';

import { createThemedStyles, selectStyles } from '../../theme';
import { MIN_TARGET_SIZE } from '../../theme/tokens';
import { formatInteger } from '../../utils/formatNumber';
import AppText from '../AppText';
import { ROW_HEIGHT } from './gridLayout';

const THUMB_HEIGHT = 52;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_COUNT = 20;

/**
 * A scroll thumb that spans the whole table, which the system's indicator cannot: the scroll view
 * holds only a window of rows, and its right edge is usually off screen. `scrollY` is its offset.
 */
const FastScroller = ({ rowWindow, rowCount, scrollY, height }) => {
  const styles = useStyles();
  const { windowStart, topPosition, maxPosition, scrollToPosition } = rowWindow;
  const [drag, setDrag] = useState(null);
  const travel = Math.max(1, height - THUMB_HEIGHT);
  const translateY = useMemo(
    () =>
      scrollY.interpolate({
        inputRange: [-windowStart * ROW_HEIGHT, (maxPosition - windowStart) * ROW_HEIGHT],
        outputRange: [0, travel],
        extrapolate: 'clamp',
      }),
    [scrollY, windowStart, maxPosition, travel],
  );
  const positionText = `${formatInteger(topPosition + 1)} of ${formatInteger(rowCount)}`;

  function handleAccessibilityAction({ nativeEvent }) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    scrollToPosition(topPosition + (direction * rowCount) / ACCESSIBILITY_STEP_COUNT);
  }

  return (
    <Animated.View style={[styles.thumb, { bottom: travel, transform: [{ translateY }] }]}>
      {drag && (
        <View style={styles.bubble}>
          <AppText variant="labelStrong" color="onInverse" isTabular>
            {positionText}
          </AppText>
        </View>
      )}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Scroll position"
        aria-valuetext={positionText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={({ nativeEvent }) => setDrag({ pageY: nativeEvent.pageY, position: topPosition })}
        onResponderMove={({ nativeEvent }) =>
          drag && scrollToPosition(drag.position + ((nativeEvent.pageY - drag.pageY) / travel) * maxPosition)
        }
        onResponderRelease={() => setDrag(null)}
        onResponderTerminate={() => setDrag(null)}
        style={styles.target}
      >
        <View style={selectStyles(styles, 'handle', { dragged: drag })} />
      </View>
    </Animated.View>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  thumb: { position: 'absolute', right: 0, height: THUMB_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  target: {
    width: MIN_TARGET_SIZE,
    height: THUMB_HEIGHT,
    alignItems: 'flex-end',
    padding: 2,
    userSelect: 'none',
  },
  handle: { flex: 1, width: 5, borderRadius: 3, backgroundColor: colors.primary, opacity: 0.7 },
  dragged: { width: 10, borderRadius: 5, opacity: 1 },
  bubble: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.inverse,
  },
}));

export default FastScroller;
