import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../../utils/theme.js';
import Icon from './Icon.js';
import { Column } from './Layout.js';
import Text from './Text.js';

/** `children` are its actions. */
export default function EmptyState({ icon, title, message, children }) {
  return (
    <Column style={styles.container}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} />
      </View>
      <Text variant="name" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      {message && (
        <Text color={palette.textSecondary} align="center" style={styles.message}>
          {message}
        </Text>
      )}
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

export function LoadingState({ label = 'Loading' }) {
  return (
    <Column style={styles.container}>
      <ActivityIndicator aria-label={label} size="large" color={palette.primary} />
      <Text variant="caption">{label}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
  disc: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: palette.primaryTint,
  },
  message: { maxWidth: 360 },
  actions: { minWidth: 180, marginTop: spacing.sm },
});
