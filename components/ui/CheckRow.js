import { StyleSheet, View } from 'react-native';
import { palette, spacing } from '../../utils/theme.js';
import Icon from './Icon.js';
import { Column } from './Layout.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

export const toggleItem = (items, item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

export default function CheckRow({ label, description, isChecked, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      accessibilityHint={description}
      style={styles.row}
      onPress={() => onChange(!isChecked)}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="checkmark" size={16} color={palette.onPrimary} />}
      </View>
      <Column fills gap="xxs">
        <Text color={palette.heading}>{label}</Text>
        {description && <Text variant="caption">{description}</Text>}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: palette.controlOutline,
  },
  checkedBox: { borderColor: palette.primary, backgroundColor: palette.primary },
});
