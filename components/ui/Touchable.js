import { Pressable, StyleSheet } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext.js';
import { sizes } from '../../utils/theme.js';

/** The base of every control: a glove-sized target that shows a press. Choices give a haptic. */
export default function Touchable({ role = 'button', style, onPress, ...props }) {
  const device = useDevice();

  function handlePress() {
    if (role !== 'button') device.playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={handlePress}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
