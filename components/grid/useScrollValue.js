import { useMemo, useState } from 'react';
import { Animated } from 'react-native';

/**
 * Returns `[value, handleScroll]` for an `Animated.ScrollView`. `value` follows its offset along `axis`
 * on the native thread, and `onOffset(offset)` reports it in JavaScript. Memoize
 * `onOffset`, or every render attaches the native event again.
 */
export function useScrollValue(axis, onOffset) {
  const [value] = useState(() => new Animated.Value(0));
  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { [axis]: value } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }) => onOffset(nativeEvent.contentOffset[axis]),
      }),
    [axis, value, onOffset],
  );
  return [value, handleScroll];
}
