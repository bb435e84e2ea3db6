import { StyleSheet, View } from 'react-native';
import { palette, radii, shadows, spacing, tones } from '../../utils/theme.js';
import Icon from './Icon.js';
import { Column, Row } from './Layout.js';
import Text from './Text.js';

export const cardSurface = {
  backgroundColor: palette.surface,
  borderRadius: radii.card,
  borderWidth: StyleSheet.hairlineWidth,
  borderColor: palette.border,
  boxShadow: shadows.card,
};

export function IconTile({ name, tone = 'primary' }) {
  return (
    <View style={[styles.iconTile, { backgroundColor: tones[tone].background }]}>
      <Icon name={name} size={16} color={tones[tone].foreground} />
    </View>
  );
}

export default function Card({ title, icon, tone, accessory, style, children }) {
  return (
    <Column style={[styles.card, style]}>
      {title && (
        <Row>
          {icon && <IconTile name={icon} tone={tone} />}
          <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {accessory}
        </Row>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, padding: spacing.lg },
  title: { flex: 1 },
  iconTile: {
    width: 28,
    height: 28,
    borderRadius: radii.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
