import { StyleSheet, View } from 'react-native';
import { drawMark } from '../../utils/drawings.js';
import { palette } from '../../utils/theme.js';
import Drawing from './Drawing.js';

const MARK = drawMark(palette.primary);

export function BrandMark({ size }) {
  return <Drawing drawing={MARK} style={{ width: size, height: size }} />;
}

/** An opaque layer that hides its siblings from the app switcher. */
export default function BrandCover() {
  return (
    <View testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <BrandMark size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.page },
});
