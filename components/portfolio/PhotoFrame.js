import { StyleSheet, View } from 'react-native';
import { PHOTO_ASPECT_RATIO } from '../../domain/photos.js';
import { palette, radii, spacing } from '../../utils/theme.js';
import Text from '../ui/Text.js';

/** A 3:4 frame with `caption` over its lower corner. */
export default function PhotoFrame({ caption, children }) {
  return (
    <View style={styles.frame}>
      {children}
      {caption && (
        <View style={styles.caption}>
          <Text
            variant="badge"
            color={palette.onDark}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {caption}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: radii.control,
    backgroundColor: palette.inset,
    overflow: 'hidden',
  },
  caption: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    maxWidth: '92%',
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radii.small,
    backgroundColor: palette.photoOverlay,
  },
});
