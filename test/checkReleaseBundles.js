// Exports the iOS and Android bundles, and fails if either holds a file from dev/ or test/.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { exportBundle, ROOT_DIRECTORY } from '../dev/servers/expoCli.js';

const PLATFORMS = ['ios', 'android'];

// The Hermes compiler has no build for Linux on Arm.
const bytecodeArgs =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);

await exportBundle([...platformArgs, ...bytecodeArgs, '--source-maps', '--clear'], {
  cwd: ROOT_DIRECTORY,
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
});

for (const platform of PLATFORMS) {
  const directory = join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const mapName = (await readdir(directory)).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(await readFile(join(directory, mapName)));
  assert(sources.includes('/device/index.js'), `The ${platform} source map lacks /device/index.js`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
