import { StyleSheet } from 'react-native';
import { palette, radii, spacing, tones } from '../../utils/theme.js';
import Icon from './Icon.js';
import { Column, Row } from './Layout.js';
import Text from './Text.js';

const TONE_ICONS = {
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

/** Renders nothing without a title or a message. `children` are its actions. */
export default function Banner({ tone = 'neutral', icon, title, message, children }) {
  if (!title && !message) return null;
  const { foreground, background, border } = tones[tone];
  return (
    <Column
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: background, borderColor: border }]}
    >
      <Row gap="sm" style={styles.content}>
        <Icon
          name={icon ?? TONE_ICONS[tone] ?? 'information-circle-outline'}
          size={18}
          color={foreground}
        />
        <Column fills gap="xs">
          {title && <Text variant="label">{title}</Text>}
          {[message ?? []].flat().map((line, index) => (
            <Text key={index} variant="caption" color={palette.text}>
              {line}
            </Text>
          ))}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.control, borderWidth: 1 },
  content: { alignItems: 'flex-start' },
});
