import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useLockState } from '../../contexts/AccountContext.js';
import { useDevice } from '../../contexts/DeviceContext.js';
import BrandCover from '../ui/BrandCover.js';
import LockScreen from './LockScreen.js';

/**
 * Mounts `children` after the first unlock. A later lock hides them without unmounting, so that
 * unlocking returns to the same step with the same input.
 */
export default function LockGate({ children }) {
  const device = useDevice();
  const { isEnabled, isLocked, isCovered } = useLockState();
  const [hasUnlocked, setHasUnlocked] = useState(!isLocked);
  if (!isLocked && !hasUnlocked) setHasUnlocked(true);

  useEffect(() => {
    if (!isEnabled) return undefined;
    device.setScreenProtection(true);
    return () => {
      device.setScreenProtection(false);
    };
  }, [device, isEnabled]);

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {hasUnlocked && children}
      </View>
      {isLocked && <LockScreen />}
      {isCovered && !isLocked && <BrandCover />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // On iOS, `display: 'none'` unmounts the native screens, which can pop the open route.
  hidden: Platform.select({
    ios: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
});
