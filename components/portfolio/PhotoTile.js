import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { ANGLES, describeSlot } from '../../domain/photos.js';
import { drawFaceOutline } from '../../utils/drawings.js';
import { palette } from '../../utils/theme.js';
import Drawing from '../ui/Drawing.js';
import Touchable from '../ui/Touchable.js';
import PhotoFrame from './PhotoFrame.js';
import PhotoImage from './PhotoImage.js';
import UploadIndicator from './UploadIndicator.js';

/** Opens the viewer. */
export default function PhotoTile({ photo, caption }) {
  return (
    <View>
      <Touchable
        aria-label={`${describeSlot(photo)} photo`}
        onPress={() => router.navigate(`/clients/${photo.clientId}/photo?photoId=${photo.id}`)}
      >
        <PhotoFrame caption={caption}>
          <PhotoImage photo={photo} />
        </PhotoFrame>
      </Touchable>
      <UploadIndicator photo={photo} />
    </View>
  );
}

/** An angle without a photo. With `onPress`, it is a button that takes one. */
export function EmptyPhotoTile({ angle, onPress }) {
  const outline = drawFaceOutline(angle, onPress ? palette.primarySoft : palette.borderStrong, 4);
  const frame = (
    <PhotoFrame caption={onPress && ANGLES[angle].label}>
      <Drawing drawing={outline} style={StyleSheet.absoluteFill} />
    </PhotoFrame>
  );
  if (!onPress) return frame;
  return (
    <Touchable aria-label={`Add ${angle} photo`} onPress={onPress}>
      {frame}
    </Touchable>
  );
}
