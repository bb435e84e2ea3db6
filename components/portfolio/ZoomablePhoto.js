import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { describePhoto } from '../../domain/progress.js';
import PhotoImage from './PhotoImage.js';

/** A full-size photo that follows `zoom`, from `useZoom`. */
export default function ZoomablePhoto({ photo, zoom }) {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, zoom.zoomStyle]}>
      <PhotoImage photo={photo} label={describePhoto(photo)} contentFit="contain" isFullSize />
    </Animated.View>
  );
}
