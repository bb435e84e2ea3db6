import { registerRootComponent } from 'expo';
import { parseApiUrl } from './device/apiUrl.js';
import { phoneDevice } from './device/index.js';
import Root from './Root.js';

const device = { ...phoneDevice, apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL) };

registerRootComponent(() => <Root device={device} />);
