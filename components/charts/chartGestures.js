import { Gesture } from 'react-native-gesture-handler';

export const DRAG_THRESHOLD = 8;

/** A one-finger horizontal drag. A vertical drag fails it, so that the screen scrolls. */
export function createHorizontalDrag() {
  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
}

/** Returns the `{ pinch, pan }` gestures that drive `zoom` for a plot between pixels `left` and `right`. */
export function createZoomGestures(zoom, { left, right }) {
  const plotWidth = right - left;
  return {
    pinch: Gesture.Pinch()
      .withTestId('zoom')
      .runOnJS(true)
      .onChange(({ scaleChange, focalX }) => {
        // The scale is 0 or NaN while both fingers are at one point.
        if (scaleChange > 0) zoom.zoomBy(scaleChange, (focalX - left) / plotWidth);
      }),
    pan: createHorizontalDrag()
      .withTestId('pan')
      .enabled(zoom.isZoomed)
      .onChange(({ changeX }) => zoom.panBy(changeX / plotWidth)),
  };
}
