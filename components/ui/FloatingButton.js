import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../../utils/theme.js';
import Button from './Button.js';
import { useGutter } from './Screen.js';

/** A tab's main action, above the tab bar and in thumb reach. */
export default function FloatingButton(props) {
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, spacing.md) + sizes.tabBar + spacing.md;
  return <Button style={[styles.button, { bottom, right: useGutter() }]} {...props} />;
}

const styles = StyleSheet.create({
  button: { position: 'absolute', paddingEnd: 20, borderRadius: radii.capsule },
});
