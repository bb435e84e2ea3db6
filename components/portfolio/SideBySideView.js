import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { PHOTO_ASPECT_RATIO } from '../../domain/photos.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { useZoom } from '../../hooks/useZoom.js';
import { palette, radii, spacing } from '../../utils/theme.js';
import ComparisonToolbar from './ComparisonToolbar.js';
import ZoomablePhoto from './ZoomablePhoto.js';

/** Two photos that zoom and pan together. */
export default function SideBySideView({ pair }) {
  const [stage, handleLayout] = useLayoutSize();
  const zoom = useZoom({ width: stage.width / 2, height: stage.height });
  return (
    <View>
      <GestureDetector gesture={zoom.gesture} touchAction={zoom.isZoomed ? 'none' : 'pan-y'}>
        <View testID="comparison" collapsable={false} style={styles.stage} onLayout={handleLayout}>
          {pair.map((photo, index) => (
            <View key={index} style={styles.pane}>
              <ZoomablePhoto photo={photo} zoom={zoom} />
            </View>
          ))}
        </View>
      </GestureDetector>
      <ComparisonToolbar zoom={zoom} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexDirection: 'row', gap: spacing.xxs, borderRadius: radii.card, overflow: 'hidden' },
  pane: {
    flex: 1,
    aspectRatio: PHOTO_ASPECT_RATIO,
    backgroundColor: palette.inset,
    overflow: 'hidden',
  },
});
