import * as SecureStore from 'expo-secure-store';

// Not `requireAuthentication`: a new fingerprint would invalidate the key to unsent work.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secrets = {
  getSecret: (name) => SecureStore.getItemAsync(name, OPTIONS),
  setSecret: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  removeSecret: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
