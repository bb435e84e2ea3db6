import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../utils/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';

export default function Badge({ label, icon, tone = 'neutral' }) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="badge" color={foreground} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

export function PracticeBadge() {
  return <Badge label="Practice" icon="school-outline" tone="info" />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.capsule,
  },
});
