import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useIsScreenFocused } from './useIsScreenFocused';

const POINTS_PER_SECOND = 4;
const MIN_FRAME_MS = 50;

/**
 * Steps `index` from 0 to `lastIndex`, where it rests, at four points a second times `speed`.
 * It pauses when the app leaves the foreground or another screen covers this one.
 */
export function useReplay(lastIndex) {
  const [{ index, isPlaying }, setPosition] = useState({ index: lastIndex, isPlaying: false });
  const [speed, setSpeed] = useState(1);
  const isFocused = useIsScreenFocused();

  const pause = () =>
    setPosition((current) => (current.isPlaying ? { ...current, isPlaying: false } : current));
  if (isPlaying && !isFocused) pause();

  useEffect(() => {
    if (!isPlaying) return undefined;
    const frameMs = Math.max(MIN_FRAME_MS, 1000 / (POINTS_PER_SECOND * speed));
    const stepCount = Math.round((POINTS_PER_SECOND * speed * frameMs) / 1000);
    const advance = (current) => {
      const nextIndex = Math.min(lastIndex, current.index + stepCount);
      return current.isPlaying ? { index: nextIndex, isPlaying: nextIndex < lastIndex } : current;
    };
    const timer = setInterval(() => setPosition(advance), frameMs);
    const subscription = AppState.addEventListener('change', (state) => state === 'active' || pause());
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [isPlaying, speed, lastIndex]);

  return {
    index,
    lastIndex,
    isPlaying,
    speed,
    setSpeed,
    pause,
    play: () => setPosition({ index: index < lastIndex ? index : 0, isPlaying: true }),
    restart: () => setPosition({ index: 0, isPlaying: true }),
    seek: (nextIndex) => setPosition({ index: nextIndex, isPlaying: false }),
  };
}
