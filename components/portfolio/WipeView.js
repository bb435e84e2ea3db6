import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { PHOTO_ASPECT_RATIO } from '../../domain/photos.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { useZoom } from '../../hooks/useZoom.js';
import { palette, radii, shadows, sizes } from '../../utils/theme.js';
import { DarkButton } from '../ui/DarkScreen.js';
import Icon from '../ui/Icon.js';
import ComparisonToolbar from './ComparisonToolbar.js';
import ZoomablePhoto from './ZoomablePhoto.js';

const BUTTON_STEP = 0.25;
const MAX_WINDOW_HEIGHT_RATIO = 0.52;

/** The first photo to the left of a draggable divider, and the second to its right. */
export default function WipeView({ pair }) {
  const maxWidth = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO * PHOTO_ASPECT_RATIO;
  const [stage, handleLayout] = useLayoutSize();
  const { width } = stage;
  const position = useSharedValue(0.5);

  const dragDivider = (event) => {
    'worklet';
    position.set(clamp(position.get() + event.changeX / width, 0, 1));
  };
  const stepDivider = (step) => position.set(withTiming(clamp(position.get() + step, 0, 1)));
  const zoom = useZoom(stage, { onSwipe: dragDivider });
  // While zoomed, a drag elsewhere pans, so the handle needs its own gesture.
  const handleGesture = Gesture.Pan().enabled(zoom.isZoomed).minDistance(0).onChange(dragDivider);

  // The mask slides one way and its content the other, so that dragging never changes layout.
  const maskStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));

  return (
    <View style={[styles.container, { maxWidth }]}>
      <GestureDetector gesture={zoom.gesture} touchAction={zoom.isZoomed ? 'none' : 'pan-y'}>
        <View testID="comparison" collapsable={false} style={styles.stage} onLayout={handleLayout}>
          <ZoomablePhoto photo={pair[0]} zoom={zoom} />
          <Animated.View style={[StyleSheet.absoluteFill, styles.mask, maskStyle]}>
            <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
              <ZoomablePhoto photo={pair[1]} zoom={zoom} />
            </Animated.View>
          </Animated.View>
          <GestureDetector gesture={handleGesture}>
            <Animated.View testID="wipe-handle" style={[styles.handle, maskStyle]}>
              <View style={styles.divider} />
              <View style={styles.knob}>
                <Icon name="code-outline" />
              </View>
            </Animated.View>
          </GestureDetector>
        </View>
      </GestureDetector>
      <ComparisonToolbar zoom={zoom}>
        <DarkButton
          icon="chevron-back"
          label="Wipe left"
          onPress={() => stepDivider(-BUTTON_STEP)}
        />
        <DarkButton
          icon="chevron-forward"
          label="Wipe right"
          onPress={() => stepDivider(BUTTON_STEP)}
        />
      </ComparisonToolbar>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', width: '100%' },
  stage: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: radii.card,
    backgroundColor: palette.inset,
    overflow: 'hidden',
  },
  mask: { backgroundColor: palette.inset, overflow: 'hidden' },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -sizes.touchTarget / 2,
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  divider: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: palette.surface },
  knob: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: palette.surface,
    boxShadow: shadows.bar,
  },
});
