import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { phoneDevice } from '../device/index.js';
import Root from '../Root.js';
import { createBrowserStandIns } from './browser/standIns.js';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT;
const PRINTER_PORT = process.env.EXPO_PUBLIC_DEV_PRINTER_PORT;

// An exported build has no ports: whatever serves it also serves the API and the printer.
const getServiceUrl = (port, path) => (port ? `http://127.0.0.1:${port}` : path);

function createDevice() {
  if (Platform.OS === 'web') {
    const standIns = createBrowserStandIns(getServiceUrl(PRINTER_PORT, '/printer'));
    return { ...phoneDevice, ...standIns, apiUrl: getServiceUrl(API_PORT, '/api') };
  }
  const [metroHost] = Constants.expoConfig.hostUri.split(':');
  return { ...phoneDevice, apiUrl: `http://${metroHost}:${API_PORT}` };
}

const device = createDevice();

registerRootComponent(() => <Root device={device} />);
