import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** Renders a drawing from utils/drawings.js at the size that `style` gives. */
export default function Drawing({ drawing, style }) {
  return (
    <View aria-hidden style={[styles.container, style]}>
      <Svg width="100%" height="100%" viewBox={drawing.viewBox}>
        {drawing.paths.map((path, index) => (
          <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...path} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
