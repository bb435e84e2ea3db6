import { StyleSheet, View } from 'react-native';
import { spacing } from '../../utils/theme.js';

/** `gap` is a key of `spacing`. With `fills`, the view takes its parent's remaining space. */
export function Column({ gap = 'md', fills, style, ...props }) {
  return <View style={[gapStyles[gap], fills && styles.fill, style]} {...props} />;
}

export function Row({ wraps, style, ...props }) {
  return <Column style={[styles.row, wraps && styles.wrap, style]} {...props} />;
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
