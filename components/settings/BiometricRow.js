import { useEffect, useState } from 'react';
import { Switch } from 'react-native';
import { useAccount, useLockState } from '../../contexts/AccountContext.js';
import { useDevice } from '../../contexts/DeviceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { palette, spacing } from '../../utils/theme.js';
import ListRow from '../ui/ListRow.js';

const TITLE = 'Biometric unlock';

export default function BiometricRow() {
  const { biometrics } = useDevice();
  const { lock } = useAccount();
  const { isEnabled } = useLockState();
  const [isAvailable, setIsAvailable] = useState(true);
  const [setEnabled] = useAction(lock.setEnabled);

  useEffect(() => {
    biometrics.checkAvailability().then(setIsAvailable);
  }, [biometrics]);

  if (!isAvailable && !isEnabled) {
    return (
      <ListRow
        icon="finger-print"
        title={TITLE}
        subtitle="No face or fingerprint is set up on this phone"
      />
    );
  }
  return (
    <ListRow
      icon="finger-print"
      title={TITLE}
      subtitle="Locks at launch and after five minutes away"
      accessory={
        <Switch
          aria-label={TITLE}
          value={isEnabled}
          onValueChange={setEnabled}
          hitSlop={spacing.md}
          thumbColor={palette.surface}
          activeThumbColor={palette.surface}
          trackColor={{ false: palette.controlOutline, true: palette.primaryText }}
        />
      }
    />
  );
}
