import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking } from 'react-native';
import { biometrics } from './biometrics.js';
import { camera } from './camera.js';
import { createCipher, createId, getRandomBytes } from './crypto.js';
import DatePicker from './DatePicker.js';
import { clearLibraryCaches, consumeFile, discardFile, files, temporaryFiles } from './files.js';
import { images } from './images.js';
import { printer } from './printer.js';
import { setScreenProtection } from './screenProtection.js';
import { secrets } from './secrets.js';
import { storage } from './storage.js';
import { createUploadPart } from './uploadPart.js';

/** Every native capability that the app uses. The entry point adds `apiUrl`. */
export const phoneDevice = {
  storage,
  secrets,
  files,
  temporaryFiles,
  consumeFile,
  discardFile,
  clearLibraryCaches,
  createId,
  createCipher,
  getRandomBytes,
  createUploadPart,
  camera,
  images,
  biometrics,
  printer,
  DatePicker,
  setScreenProtection,
  fetch: (url, options) => fetch(url, options),
  getTime: () => Date.now(),
  getRegion: () => getLocales()[0].regionCode,
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
  openSettings: () => Linking.openSettings(),
  playSelectionHaptic: selectionAsync,
  playImpactHaptic: () => impactAsync(ImpactFeedbackStyle.Medium),
  subscribeToAppState: (listener) => AppState.addEventListener('change', listener),
  // An undefined `isConnected` means unknown, not offline.
  subscribeToNetwork: (listener) =>
    addNetworkStateListener(({ isConnected }) => listener(isConnected !== false)),
};
