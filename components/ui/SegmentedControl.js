import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../../utils/theme.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="label"
              color={isSelected ? palette.onPrimary : palette.text}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: palette.inset },
  segment: { flexGrow: 1, flexShrink: 1, alignItems: 'center', borderRadius: radii.control },
  selected: { backgroundColor: palette.primary },
});
