import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createHorizontalDrag, createZoomGestures, DRAG_THRESHOLD } from './chartGestures';

const LONG_PRESS_MS = 250;

/**
 * Calls `onScrub({ x, y })` for a horizontal drag on `children`, and `onTap`, or else `onScrub`,
 * for a tap. A vertical drag scrolls the screen. `label` is the chart's summary for screen readers.
 * With `zoom` from `useZoom` and the plot's `layout`, a pinch zooms. While zoomed, a drag pans and
 * a drag after a long press scrubs.
 */
const ScrubArea = ({ label, onScrub, onTap = onScrub, zoom, layout, children }) => {
  const scrub = createHorizontalDrag().withTestId('scrub').enabled(!zoom?.isZoomed).onUpdate(onScrub);
  const tap = Gesture.Tap().withTestId('select').runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(onTap);

  function createZoomableGesture() {
    const { pinch, pan } = createZoomGestures(zoom, layout);
    const longPressScrub = Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(onScrub)
      .onUpdate(onScrub);
    return Gesture.Simultaneous(pinch, Gesture.Race(scrub, pan, longPressScrub, tap));
  }

  return (
    <GestureDetector gesture={zoom ? createZoomableGesture() : Gesture.Race(scrub, tap)} touchAction="pan-y">
      <View accessible role="img" aria-label={label} collapsable={false}>
        {children}
      </View>
    </GestureDetector>
  );
};

export default ScrubArea;
