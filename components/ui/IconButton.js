import { StyleSheet } from 'react-native';
import { palette, radii, spacing } from '../../utils/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** `label` is the accessible name, and `caption` is optional text under the icon. */
export default function IconButton({
  icon,
  label,
  caption,
  color = palette.primaryText,
  isDisabled = false,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={label ?? caption}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
      {caption && (
        <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.xxs, borderRadius: radii.capsule },
  disabled: { opacity: 0.35 },
});
