import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

// iOS keeps values of up to 1,024 characters in its manifest, and deletes a shrinking value's file
// before saving the manifest. Padding keeps every value in its own atomically written file.
const MIN_VALUE_LENGTH = Platform.OS === 'ios' ? 1025 : 0;

export const storage = {
  async getValues(keys) {
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key)?.trimEnd() ?? null);
  },
  setValues: (pairs) =>
    AsyncStorage.multiSet(pairs.map(([key, value]) => [key, value.padEnd(MIN_VALUE_LENGTH)])),
  async removeValues(keys) {
    // Android rejects an empty list.
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  listKeys: () => AsyncStorage.getAllKeys(),
};
