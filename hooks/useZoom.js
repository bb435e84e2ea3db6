import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_THRESHOLD = 10;

/** Scales `view` about `focus`, an offset from the center, without exposing the pane's edges. */
function zoomView(view, scale, focus, pane) {
  'worklet';
  const ratio = scale / view.scale;
  const maxX = (pane.width * (scale - 1)) / 2;
  const maxY = (pane.height * (scale - 1)) / 2;
  return {
    scale,
    x: clamp(focus.x - (focus.x - view.x) * ratio, -maxX, maxX),
    y: clamp(focus.y - (focus.y - view.y) * ratio, -maxY, maxY),
  };
}

/** Panes may lie side by side under one gesture, so `x` wraps at the pane's width. */
function getFocus(x, y, pane) {
  'worklet';
  return { x: (x % pane.width) - pane.width / 2, y: y - pane.height / 2 };
}

/**
 * Pinch, pan and double-tap zoom for panes of `{width, height}`, which all follow `zoomStyle`.
 * While not zoomed, horizontal drags go to the worklets `onSwipe` and `onSwipeEnd`.
 */
export function useZoom(pane, { onSwipe, onSwipeEnd } = {}) {
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });
  const [isZoomed, setIsZoomed] = useState(false);

  const zoomTo = (scale, focus = { x: 0, y: 0 }) => {
    view.set(withTiming(zoomView(view.get(), scale, focus, pane), { duration: 200 }));
    setIsZoomed(scale > 1);
  };
  const toggleZoom = (focus) => zoomTo(isZoomed ? 1 : DOUBLE_TAP_SCALE, focus);

  const pinch = Gesture.Pinch()
    .onChange((event) => {
      const scale = clamp(view.get().scale * event.scaleChange, 1, MAX_SCALE);
      view.set(zoomView(view.get(), scale, getFocus(event.focalX, event.focalY, pane), pane));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, view.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .minDistance(4)
    .onChange((event) => {
      const { scale, x, y } = view.get();
      const movedView = { scale, x: x + event.changeX, y: y + event.changeY };
      view.set(zoomView(movedView, scale, { x: 0, y: 0 }, pane));
    });

  const swipe = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .onChange((event) => onSwipe?.(event))
    .onEnd((event) => onSwipeEnd?.(event));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(3 * SWIPE_THRESHOLD)
    .runOnJS(true)
    .onEnd((event) => toggleZoom(getFocus(event.x, event.y, pane)));

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, swipe, doubleTap),
    zoomStyle,
    isZoomed,
    toggleZoom: () => toggleZoom(),
    resetZoom: () => zoomTo(1),
  };
}
