import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { ROOT_DIRECTORY } from '../../dev/servers/expoCli.js';

export const TEST_DATA_KEY = '0123456789abcdef'.repeat(4);

export const createTemporaryDirectory = () => mkdtemp(join(tmpdir(), 'skinloupe-'));

/** Returns the content of every file under `directory`, by path. */
export async function readDirectoryTree(directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const paths = entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  return new Map(await Promise.all(paths.map(async (path) => [path, await readFile(path)])));
}

/** Runs the production server with a 256 MB heap. Rejects with its stderr if it does not start. */
export async function startServerProcess(
  settings,
  { script = 'server/index.js', nodeOptions = [] } = {},
) {
  const child = spawn(process.execPath, ['--max-old-space-size=256', ...nodeOptions, script], {
    cwd: ROOT_DIRECTORY,
    env: {
      DATA_KEY: TEST_DATA_KEY,
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'reports@example.com',
      PORT: '0',
      ...settings,
    },
  });
  const logLines = [];
  let stderr = '';
  child.stderr.on('data', (chunk) => (stderr += chunk));
  const lines = createInterface(child.stdout).on('line', (line) => logLines.push(line));
  const exited = once(child, 'close');
  await Promise.race([once(lines, 'line'), exited]);
  if (logLines.length === 0) throw new Error(stderr);

  const { port } = JSON.parse(logLines[0]);
  return {
    port,
    url: `http://127.0.0.1:${port}`,
    logLines,
    /** Returns the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };
}

export const runBackup = (dataDirectory, backupDirectory) =>
  promisify(execFile)(process.execPath, ['server/backup.js', backupDirectory], {
    cwd: ROOT_DIRECTORY,
    env: { DATA_DIR: dataDirectory },
  });
