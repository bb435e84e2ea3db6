import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import getPort from 'get-port';

const DEFAULT_PORTS = { app: 8081, api: 4000, mail: 4001, printer: 4002 };

/** Returns `{dataKey, ports}`. The last ports are preferred: browser storage belongs to a port. */
export async function loadDevSettings(dataDirectory) {
  const path = join(dataDirectory, 'dev-settings.json');
  const settings = existsSync(path)
    ? JSON.parse(await readFile(path, 'utf8'))
    : { dataKey: randomBytes(32).toString('hex'), ports: { ...DEFAULT_PORTS } };
  for (const [name, port] of Object.entries(settings.ports)) {
    settings.ports[name] = await getPort({ port });
  }
  await mkdir(dataDirectory, { recursive: true });
  await writeFile(path, JSON.stringify(settings, null, 2), { mode: 0o600 });
  return settings;
}
