import { StyleSheet, View } from 'react-native';
import { drawFaceMap, FACE_MAP_BOX, ZONE_ELLIPSES } from '../../utils/drawings.js';
import { sizes } from '../../utils/theme.js';
import Drawing from '../ui/Drawing.js';
import Touchable from '../ui/Touchable.js';

// The map is drawn at one point for each unit, so zone coordinates are also layout coordinates.
function getTargetStyle({ x, y, radiusX, radiusY }) {
  const width = Math.max(2 * radiusX, sizes.touchTarget);
  const height = Math.max(2 * radiusY, sizes.touchTarget);
  return {
    position: 'absolute',
    left: x - FACE_MAP_BOX.x - width / 2,
    top: y - FACE_MAP_BOX.y - height / 2,
    width,
    height,
  };
}

/** Hidden from screen readers, which use the zone chips beside it. */
export default function FaceMap({ pores, activeZone, onSelectZone }) {
  return (
    <View aria-hidden style={styles.map}>
      <Drawing drawing={drawFaceMap(pores, activeZone)} style={StyleSheet.absoluteFill} />
      {ZONE_ELLIPSES.map((ellipse, index) => (
        <Touchable
          key={index}
          tabIndex={-1}
          testID={`zone-${ellipse.zone}`}
          style={getTargetStyle(ellipse)}
          onPress={() => onSelectZone(ellipse.zone)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { alignSelf: 'center', width: FACE_MAP_BOX.width, height: FACE_MAP_BOX.height },
});
