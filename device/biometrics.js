import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';

export const biometrics = {
  checkAvailability: async () => (await hasHardwareAsync()) && isEnrolledAsync(),

  /** The fallback is the account's password, never the passcode of a shared device. */
  async authenticate(promptMessage) {
    const result = await authenticateAsync({
      promptMessage,
      cancelLabel: 'Cancel',
      fallbackLabel: '',
      disableDeviceFallback: true,
    });
    return result.success;
  },
};
