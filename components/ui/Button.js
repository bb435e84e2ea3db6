import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, radii, shadows, sizes, spacing } from '../../utils/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const LABEL_COLORS = {
  primary: palette.onPrimary,
  secondary: palette.primaryText,
  plain: palette.primaryText,
  destructive: palette.onPrimary,
  plainDestructive: palette.danger,
  disabled: palette.textSecondary,
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  fills = false,
  style,
  ...props
}) {
  const appearance = isDisabled ? 'disabled' : variant;
  const color = LABEL_COLORS[appearance];
  return (
    <Touchable
      aria-label={icon && label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.button, styles[appearance], fills && styles.fill, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <Text variant="heading" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.primary, boxShadow: shadows.primaryButton },
  secondary: {
    backgroundColor: palette.primaryTint,
    borderWidth: 1,
    borderColor: palette.primaryBorder,
  },
  plain: { minHeight: sizes.touchTarget },
  destructive: { backgroundColor: palette.danger },
  disabled: { backgroundColor: palette.border },
});
