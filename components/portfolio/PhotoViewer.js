import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { formatLongDate } from '../../domain/dates.js';
import { describeSlot } from '../../domain/photos.js';
import { listPortfolioPhotos } from '../../domain/portfolioRows.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { useZoom } from '../../hooks/useZoom.js';
import { palette } from '../../utils/theme.js';
import DarkScreen, { DarkButton } from '../ui/DarkScreen.js';
import { Row } from '../ui/Layout.js';
import PlaceholderScreen from '../ui/PlaceholderScreen.js';
import Text from '../ui/Text.js';
import PhotoActions from './PhotoActions.js';
import ZoomablePhoto from './ZoomablePhoto.js';
import ZoomButton from './ZoomButton.js';

const MIN_SWIPE_DISTANCE = 50;

export default function PhotoViewer({ history, initialPhotoId }) {
  const photos = listPortfolioPhotos(history);
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const [pane, handleLayout] = useLayoutSize();
  const swipeOffset = useSharedValue(0);
  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: swipeOffset.get() }] }));
  // A rotation or a flip gives the photo a new id.
  const index = photos.findIndex(({ id, replacesId }) => id === photoId || replacesId === photoId);
  const photo = photos[index];

  const showNeighbor = (offset) => setPhotoId((photos[index + offset] ?? photo).id);

  const zoom = useZoom(pane, {
    onSwipe: (event) => {
      'worklet';
      swipeOffset.set(event.translationX);
    },
    onSwipeEnd: ({ translationX }) => {
      'worklet';
      if (Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(showNeighbor, -Math.sign(translationX));
        swipeOffset.set(-Math.sign(translationX) * pane.width);
      }
      swipeOffset.set(withTiming(0, { duration: 220 }));
    },
  });

  function stepPhoto(offset) {
    zoom.resetZoom();
    showNeighbor(offset);
  }

  if (!photo) return <PlaceholderScreen subject="Photo" />;
  return (
    <DarkScreen
      title={describeSlot(photo)}
      subtitle={`Visit ${photo.visitNumber} · ${formatLongDate(photo.sessionDate)}`}
      action={<ZoomButton zoom={zoom} color={palette.onDark} />}
    >
      <GestureDetector gesture={zoom.gesture}>
        <View testID="photo-stage" collapsable={false} style={styles.stage} onLayout={handleLayout}>
          <Animated.View style={[StyleSheet.absoluteFill, swipeStyle]}>
            <ZoomablePhoto photo={photo} zoom={zoom} />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap="xl" style={styles.pager}>
        <DarkButton
          icon="chevron-back"
          label="Previous photo"
          isDisabled={index === 0}
          onPress={() => stepPhoto(-1)}
        />
        <Text variant="label" color={palette.onDark}>
          {index + 1} of {photos.length}
        </Text>
        <DarkButton
          icon="chevron-forward"
          label="Next photo"
          isDisabled={index === photos.length - 1}
          onPress={() => stepPhoto(1)}
        />
      </Row>
      <PhotoActions
        photo={photo}
        session={history[photo.visitNumber - 1].session}
        neighborId={(photos[index + 1] ?? photos[index - 1])?.id}
        onShowPhoto={setPhotoId}
      />
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  pager: { justifyContent: 'center' },
});
