import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { panViewport, zoomViewport } from '../../../analysis/charts/maps/viewport';
import { createHorizontalDrag, DRAG_THRESHOLD } from '../chartGestures';
import GridDrawing from './GridDrawing';

/**
 * The grid with pan and zoom. A gesture only moves what is already drawn; `onChangeViewport` is
 * called when it ends. Without `capturesDrags`, a vertical drag scrolls the screen.
 */
const GridMap = ({ model, scene, viewport, capturesDrags, onChangeViewport, onPressMarker }) => {
  const [move, setMove] = useState(null);
  const [activeGestureCount, setActiveGestureCount] = useState(0);
  const getLiveViewport = (currentMove) => (currentMove?.from === viewport ? currentMove.to : viewport);
  const liveViewport = getLiveViewport(move);
  // "Reset zoom" returns to an earlier viewport, which must not replay the move that left it.
  if (move && move.from !== viewport) setMove(null);

  const commitViewport = useEffectEvent(() => onChangeViewport(liveViewport));
  const hasFinishedMove = activeGestureCount === 0 && liveViewport !== viewport;
  useEffect(() => {
    if (hasFinishedMove) commitViewport();
  }, [hasFinishedMove]);

  const trackGesture = (gesture, applyChange) =>
    gesture
      .runOnJS(true)
      .onStart(() => setActiveGestureCount((count) => count + 1))
      .onChange((event) =>
        setMove((current) => ({ from: viewport, to: applyChange(getLiveViewport(current), event) })),
      )
      .onEnd(() => setActiveGestureCount((count) => count - 1));

  const drag = capturesDrags
    ? Gesture.Pan().averageTouches(true).minDistance(DRAG_THRESHOLD)
    : createHorizontalDrag();
  const pan = trackGesture(drag.withTestId('map-pan'), (current, { changeX, changeY }) =>
    panViewport(current, changeX, changeY),
  );
  // The scale is 0 or NaN while both fingers are at one point.
  const pinch = trackGesture(
    Gesture.Pinch().withTestId('map-zoom'),
    (current, { scaleChange, focalX, focalY }) =>
      scaleChange > 0 ? zoomViewport(current, scaleChange, focalX, focalY) : current,
  );

  // The key gives the two kinds of drag their own native handlers, which keep options that are left out.
  return (
    <GestureDetector
      key={capturesDrags}
      gesture={Gesture.Simultaneous(pan, pinch)}
      touchAction={capturesDrags ? 'none' : 'pan-y'}
    >
      <View collapsable={false}>
        <GridDrawing
          model={model}
          scene={scene}
          viewport={viewport}
          liveViewport={liveViewport}
          onPressMarker={onPressMarker}
        />
      </View>
    </GestureDetector>
  );
};

export default GridMap;
