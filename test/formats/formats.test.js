import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import { createApiClient } from '../../dev/apiClient.js';
import { createDisk } from '../support/memoryDevice.js';
import { test } from '../support/processFixtures.js';
import { PRACTITIONER } from '../support/records.js';
import { TestPhone } from '../support/testPhone.js';

// Each directory holds what one released format stored, and what it must open as. Never edit one:
// a new format adds a directory and a migration.
describe.for(['v1'])('stored format %s', (version) => {
  const getPath = (name) => join(import.meta.dirname, version, name);
  const readJson = async (name) => JSON.parse(await readFile(getPath(name)));

  test('opens whole on the server', async ({ dataDirectory, startServer }) => {
    await cp(getPath('server'), dataDirectory, { recursive: true });
    const { url } = await startServer();
    const { token } = await createApiClient(url).fetchBody('POST', '/auth/signin', PRACTITIONER);
    const { fetchBody } = createApiClient(url, token);
    const expected = (await readJson('expected.json')).server;

    expect(await fetchBody('GET', '/export')).toMatchObject(expected);
    expect(await fetchBody('GET', `/photos/${expected.photos[0].id}/file`)).toEqual(
      await readFile(getPath('photo.jpg')),
    );
  });

  test('opens whole on the phone, with its unsent work', async () => {
    const { values, secrets, files } = await readJson('phone.json');
    const disk = {
      ...createDisk(),
      values: new Map(values),
      secrets: new Map(secrets),
      files: new Map(files.map(([path, base64]) => [path, Buffer.from(base64, 'base64')])),
    };
    const phone = new TestPhone('', { disk });
    await phone.launch();
    await phone.account.lock.unlockWithPassword(PRACTITIONER.password);

    const { store } = phone;
    const visits = await Promise.all(store.listSessions().map(({ id }) => phone.loadVisit(id)));
    expect({
      profile: store.getProfile(),
      clients: store.listClients(),
      products: store.listProducts(),
      visits,
      waitingCount: store.countWaiting(),
    }).toMatchObject((await readJson('expected.json')).phone);
    expect(await phone.workspace.photoCache.loadPhoto(visits[0].photos[0], 'full')).toEqual(
      await readFile(getPath('photo.jpg')),
    );
  });
});
