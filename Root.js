import { ExpoRoot } from 'expo-router';
import { DeviceContext } from './contexts/DeviceContext.js';

const routes = require.context('./app');

export default function Root({ device }) {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}
