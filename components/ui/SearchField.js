import { StyleSheet } from 'react-native';
import { palette, spacing } from '../../utils/theme.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import TextField from './TextField.js';

export default function SearchField({ label, value, onChangeText }) {
  return (
    <TextField
      isLabelHidden
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={styles.box}
      leading={<Icon name="search-outline" color={palette.textSecondary} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear"
            color={palette.controlOutline}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { backgroundColor: palette.surface, borderColor: palette.border, paddingStart: spacing.md },
});
