import { StyleSheet, View } from 'react-native';
import { ANGLES } from '../../domain/photos.js';
import { drawFaceOutline } from '../../utils/drawings.js';
import { palette, radii, spacing } from '../../utils/theme.js';
import PhotoImage from '../portfolio/PhotoImage.js';
import Drawing from '../ui/Drawing.js';
import { Row } from '../ui/Layout.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

/** The three angles with their shots so far. Selecting one that has a shot retakes it. */
export default function AngleStrip({ value, findPhoto, onChange }) {
  return (
    <Row role="tablist" aria-label="Angle" gap="sm" style={styles.strip}>
      {Object.entries(ANGLES).map(([angle, { label }]) => {
        const photo = findPhoto(angle);
        return (
          <Touchable
            key={angle}
            role="tab"
            aria-selected={angle === value}
            aria-label={photo ? `Retake ${angle}` : label}
            style={[styles.tab, angle === value && styles.selectedTab]}
            onPress={() => onChange(angle)}
          >
            <View style={styles.thumbnail}>
              {photo ? (
                <PhotoImage photo={photo} />
              ) : (
                <Drawing
                  drawing={drawFaceOutline(angle, palette.onDarkSecondary, 9)}
                  style={StyleSheet.absoluteFill}
                />
              )}
            </View>
            <Text variant="label" color={palette.onDark} maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center' },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: palette.primarySoft, backgroundColor: palette.darkControl },
  thumbnail: { width: 27, height: 36, borderRadius: 4, overflow: 'hidden' },
});
