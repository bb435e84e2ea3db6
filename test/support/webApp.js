import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import express from 'express';
import { CHROMIUM_ARGS, findChromium } from '../../dev/servers/chromium.js';
import { DEV_DIRECTORY, exportBundle } from '../../dev/servers/expoCli.js';
import { startHttpServer } from '../../dev/servers/listen.js';
import { drawMarkedImage } from './images.js';

const EXPORT_DIRECTORY = join(DEV_DIRECTORY, 'dist');
const CAMERA_FEED_PATH = join(EXPORT_DIRECTORY, 'camera.mjpeg');

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    ...CHROMIUM_ARGS,
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${CAMERA_FEED_PATH}`,
  ],
};

/** Exports the dev entry for the browser, and writes the fake camera's picture. */
export default async function exportWebApp() {
  await exportBundle(['--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await writeFile(CAMERA_FEED_PATH, await drawMarkedImage(640, 480).jpeg().toBuffer());
}

/** Serves the exported app, the API and the printer from one origin. */
export function serveWebApp({ apiHandler, printerHandler }) {
  const app = express();
  app.use('/api', apiHandler);
  app.use('/printer', printerHandler);
  app.use(express.static(EXPORT_DIRECTORY));
  app.use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }));
  return startHttpServer(app);
}
