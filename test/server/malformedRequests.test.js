import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { PRACTITIONER } from '../support/records.js';

const RUN_OPTIONS = { numRuns: 400, seed: 1 };

async function listTargets(api) {
  await api.createVisit(await api.createClient());
  await api.fetchBody('POST', '/products', { name: 'Gel', category: 'cleanser' });
  const {
    user,
    reportSends: _reportSends,
    ...recordsByKind
  } = await api.fetchBody('GET', '/export');
  const credentials = { ...PRACTITIONER, code: '12345678' };
  return [
    ...Object.entries(recordsByKind).flatMap(([kind, [record]]) => [
      { method: 'POST', path: `/${kind}`, body: { ...record, id: undefined } },
      { method: 'PUT', path: `/${kind}/${record.id}`, body: { ...record, updatedAt: undefined } },
    ]),
    ...['signup', 'signin', 'reset', 'reset/confirm'].map((name) => ({
      method: 'POST',
      path: `/auth/${name}`,
      body: credentials,
    })),
    { method: 'PUT', path: '/account', body: user },
    { method: 'POST', path: `/photos/${recordsByKind.photos[0].id}/file`, body: { file: '' } },
    {
      method: 'POST',
      path: `/sessions/${recordsByKind.sessions[0].id}/send-report`,
      body: { file: '' },
    },
  ];
}

test('no value in any field causes a 500', async ({ api }) => {
  const targets = fc.constantFrom(...(await listTargets(api)));
  const values = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
    fc.uuid(),
    fc.constantFrom(null, '__proto__', [null]),
  );
  const property = fc.asyncProperty(
    targets,
    fc.nat(),
    values,
    async ({ method, path, body }, fieldIndex, value) => {
      const fieldNames = Object.keys(body);
      const { status } = await api.sendRequest(method, path, {
        ...body,
        [fieldNames[fieldIndex % fieldNames.length]]: value,
      });
      expect(status).toBeLessThan(500);
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});

test('no raw body causes a 500', async ({ server, api }) => {
  const targets = fc.constantFrom(...(await listTargets(api)));
  const contentTypes = fc.constantFrom(
    'application/json',
    'application/json; charset=x',
    'text/plain',
    'multipart/form-data',
    'multipart/form-data; boundary=b',
  );
  const unfinishedParts = fc
    .string()
    .map(
      (text) =>
        `--b\r\nContent-Disposition: form-data; name="${text}"; filename="a"\r\n\r\n${text}`,
    );
  const bodies = fc.oneof(fc.json(), fc.uint8Array(), unfinishedParts);
  const property = fc.asyncProperty(
    targets,
    contentTypes,
    bodies,
    async ({ method, path }, contentType, body) => {
      const headers = { Authorization: `Bearer ${api.token}`, 'Content-Type': contentType };
      const response = await fetch(server.url + path, { method, headers, body });
      const { error } = await response.json();
      expect(response.status, error?.message).toBeLessThan(500);
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});
