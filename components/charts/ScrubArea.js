import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 8;

/**
 * Calls `onScrub({ x, y })` for a tap or a horizontal drag on `children`. A vertical drag scrolls
 * the screen. `label` is the chart's summary for screen readers.
 */
const ScrubArea = ({ label, onScrub, children }) => {
  const drag = Gesture.Pan()
    .withTestId('scrub')
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(onScrub);
  const tap = Gesture.Tap().withTestId('select').runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(onScrub);
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View accessible role="img" aria-label={label} collapsable={false}>
        {children}
      </View>
    </GestureDetector>
  );
};

export default ScrubArea;
