import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { palette, radii, sizes, spacing, tones } from '../../utils/theme.js';
import { fontFamilies } from '../../utils/typography.js';
import { Column } from './Layout.js';
import Text from './Text.js';

export default function TextField({
  label,
  hint,
  error,
  isLabelHidden = false,
  leading,
  trailing,
  boxStyle,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const { value, maxLength, multiline } = inputProps;
  // An empty notes field stays low, so that the answers around it fit on the screen.
  const isExpanded = multiline && (isFocused || value !== '');
  const note = value.length === maxLength ? `This is the limit of ${maxLength} characters.` : hint;

  return (
    <Column gap="xs">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View style={[styles.box, boxStyle, isFocused && styles.focused, error && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette.textSecondary}
          style={[styles.input, isExpanded && styles.expanded]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </View>
      {error && (
        <Text variant="caption" role="alert" color={palette.danger}>
          {error}
        </Text>
      )}
      {note && !error && <Text variant="caption">{note}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: palette.inset,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.borderStrong,
  },
  focused: { borderColor: palette.primaryText },
  invalid: { backgroundColor: tones.danger.background, borderColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: palette.heading,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  expanded: { minHeight: 112, textAlignVertical: 'top' },
});
