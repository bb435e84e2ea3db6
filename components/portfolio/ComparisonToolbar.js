import { StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../../utils/theme.js';
import ZoomButton from './ZoomButton.js';

/** Buttons over the comparison's lower corner: `children`, then zoom. */
export default function ComparisonToolbar({ zoom, children }) {
  return (
    <View style={styles.toolbar}>
      {children}
      <ZoomButton zoom={zoom} color={palette.onDark} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: palette.photoOverlay,
  },
});
