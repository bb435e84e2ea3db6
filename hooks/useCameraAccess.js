import { useEffect, useState } from 'react';
import { useDevice } from '../contexts/DeviceContext.js';

/** Returns `[access, requestAccess]`. Access is read again on return from the phone's settings. */
export function useCameraAccess() {
  const device = useDevice();
  const [access, setAccess] = useState('undetermined');

  useEffect(() => {
    const refreshAccess = () => device.camera.getAccess().then(setAccess);
    refreshAccess();
    const subscription = device.subscribeToAppState(
      (state) => state === 'active' && refreshAccess(),
    );
    return () => subscription.remove();
  }, [device]);

  async function requestAccess() {
    const result = await device.camera.requestAccess();
    setAccess(result);
    return result === 'granted';
  }

  return [access, requestAccess];
}
