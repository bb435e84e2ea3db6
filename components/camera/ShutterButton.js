import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, radii } from '../../utils/theme.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';

export default function ShutterButton({ label, isBusy, onPress }) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      style={styles.shutter}
      onPress={onPress}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette.primaryText} />
      ) : (
        <Icon name="camera" size={30} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: 78,
    height: 78,
    alignItems: 'center',
    borderRadius: radii.capsule,
    borderWidth: 4,
    borderColor: palette.primary,
    backgroundColor: palette.surface,
  },
});
