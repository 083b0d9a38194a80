import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import Paper from './Paper';

// Lets a renderer that measures itself lay out again, and the native views draw.
const SETTLE_DELAY_MS = 120;
// Far wider than any page, so that the screen's width does not squeeze one.
const STAGE_WIDTH = 2_000;

/** Draws `children` off screen in the light theme, then calls `onDrawn({ view, size })`. */
const CaptureStage = ({ onDrawn, children }) => {
  const viewRef = useRef(null);
  const [size, handleLayout] = useLayoutSize();

  useEffect(() => {
    if (!size) return undefined;
    const timer = setTimeout(() => onDrawn({ view: viewRef.current, size }), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [size, onDrawn]);

  return (
    <View aria-hidden style={styles.stage}>
      <Paper ref={viewRef} testID="captured-page" collapsable={false} onLayout={handleLayout}>
        {children}
      </Paper>
    </View>
  );
};

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    top: 0,
    left: -2 * STAGE_WIDTH,
    width: STAGE_WIDTH,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
});

export default CaptureStage;
