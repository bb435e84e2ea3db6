import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
export const DEV_DIRECTORY = join(ROOT_DIRECTORY, 'dev');

/** Runs the Expo CLI without any network access of its own. */
export function spawnExpo(args, { cwd, env = {}, stdio = ['ignore', 'inherit', 'inherit'] }) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd,
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...env,
    },
  });
}

/** Runs `expo export`, and rejects if it fails. */
export async function exportBundle(args, options) {
  const [exitCode] = await once(spawnExpo(['export', ...args], options), 'exit');
  if (exitCode !== 0) throw new Error(`expo export ${args.join(' ')} exited with code ${exitCode}`);
}
