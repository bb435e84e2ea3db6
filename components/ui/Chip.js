import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, spacing } from '../../utils/theme.js';
import Icon from './Icon.js';
import { Row } from './Layout.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

export default function Chip({ label, icon, isSelected, ...props }) {
  return (
    <Touchable aria-label={label} aria-checked={isSelected} style={styles.target} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} />}
        <Text
          variant="label"
          color={isSelected || icon ? palette.primaryText : palette.text}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ label, options, value, onChange, wraps }) {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" wraps={wraps} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** Selects at most one option: pressing the selected chip clears `value` to null. */
export function FilterChips({ options, value, onChange }) {
  return (
    <Row gap="xs">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? null : option.value)}
          />
        );
      })}
    </Row>
  );
}

/** One line of chips that scrolls from edge to edge of the page. */
export function ChipScroller({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: 19,
    borderWidth: 1,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.primaryText, backgroundColor: palette.primaryTint },
  label: { flexShrink: 1 },
  group: { rowGap: 0 },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
