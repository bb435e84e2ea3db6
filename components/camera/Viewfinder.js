import { useIsFocused } from 'expo-router/react-navigation';
import { StyleSheet, View } from 'react-native';
import { useLockState } from '../../contexts/AccountContext.js';
import { useDevice } from '../../contexts/DeviceContext.js';
import { PHOTO_ASPECT_RATIO } from '../../domain/photos.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { drawCameraGuide } from '../../utils/drawings.js';
import { palette } from '../../utils/theme.js';
import PhotoImage from '../portfolio/PhotoImage.js';
import Drawing from '../ui/Drawing.js';

/** The largest 3:4 preview that fits, under the angle's outline and the ghost photo. */
export default function Viewfinder({
  angle,
  isExtra,
  ghostPhoto,
  ghostOpacity,
  facing,
  ...cameraProps
}) {
  const { Preview } = useDevice().camera;
  const [area, handleLayout] = useLayoutSize();
  const { isLocked } = useLockState();
  // Only one preview can run at a time.
  const isActive = useIsFocused() && !isLocked;
  const width = Math.min(area.width, area.height * PHOTO_ASPECT_RATIO);

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View
        testID="viewfinder"
        style={[styles.frame, { width, height: width / PHOTO_ASPECT_RATIO }]}
      >
        {isActive && width > 0 && (
          <Preview style={StyleSheet.absoluteFill} ratio="4:3" facing={facing} {...cameraProps} />
        )}
        <View style={[StyleSheet.absoluteFill, facing === 'front' && styles.mirrored]}>
          {ghostPhoto && ghostOpacity > 0 && (
            <View style={[StyleSheet.absoluteFill, { opacity: ghostOpacity }]}>
              <PhotoImage photo={ghostPhoto} label={`Ghost of visit ${ghostPhoto.visitNumber}`} />
            </View>
          )}
          {!isExtra && <Drawing drawing={drawCameraGuide(angle)} style={StyleSheet.absoluteFill} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: { backgroundColor: palette.darkControl, overflow: 'hidden' },
  // The front camera's preview is mirrored and its file is not, so the overlays follow the preview.
  mirrored: { transform: [{ scaleX: -1 }] },
});
