import { Launcher } from 'chrome-launcher';

export const CHROMIUM_ARGS = [
  '--disable-background-networking',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

export function findChromium() {
  const path = process.env.CHROMIUM_PATH || Launcher.getFirstInstallation();
  if (!path) {
    throw new Error('Chromium or Chrome was not found. Install one, or set CHROMIUM_PATH.');
  }
  return path;
}
