import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildUploadForm } from '../../dev/apiClient.js';
import { createApiAccount, SMALL_PDF } from '../support/apiAccount.js';
import { describeRefusal, test } from '../support/fixtures.js';
import { SMALL_JPEG } from '../support/images.js';
import { CLIENT_FIELDS, OTHER_PRACTITIONER } from '../support/records.js';

const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/signup',
  'POST /auth/signin',
  'POST /auth/reset',
  'POST /auth/reset/confirm',
];

const listRecordRoutes = (kind, hasParent) => [
  [`GET /${kind}`, 200],
  [`POST /${kind}`, hasParent ? 409 : 201],
  [`GET /${kind}/:id`, 404],
  [`PUT /${kind}/:id`, hasParent ? 409 : 200],
  [`DELETE /${kind}/:id`, 204],
];

/** Each route, and its status for ids that do not exist in the caller's account. */
const PRIVATE_ROUTES = [
  ...['clients', 'products'].flatMap((kind) => listRecordRoutes(kind, false)),
  ...['sessions', 'plans', 'photos'].flatMap((kind) => listRecordRoutes(kind, true)),
  ['GET /photos/:id/file', 404],
  ['POST /photos/:id/file', 404],
  ['POST /sessions/:id/send-report', 404],
  ['GET /changes', 200],
  ['GET /export', 200],
  ['GET /export.zip', 200],
  ['GET /account', 200],
  ['PUT /account', 200],
  ['DELETE /account', 204],
  ['POST /auth/signout', 204],
];

function buildBody(path, record) {
  if (path.endsWith('/file')) return buildUploadForm(SMALL_JPEG);
  if (path.endsWith('/send-report')) {
    return buildUploadForm(SMALL_PDF, { id: randomUUID(), toEmail: CLIENT_FIELDS.email });
  }
  return { ...record, name: 'Changed', displayName: 'Changed', updatedAt: '2999-01-01T00:00:00Z' };
}

/** Calls `route` with the ids of the records in `ownerData`. */
function callRoute(caller, route, ownerData) {
  const [method, path] = route.split(' ');
  const record = ownerData[path.split('/')[1]]?.[0] ?? ownerData.user;
  const body = ['POST', 'PUT'].includes(method) ? buildBody(path, record) : undefined;
  return caller.sendRequest(method, path.replace(':id', record.id), body);
}

async function createOwnerData(api) {
  await api.createVisit(await api.createClient());
  await api.fetchBody('POST', '/products', { name: 'Gel', category: 'cleanser' });
  return api.fetchBody('GET', '/export');
}

test('the tables above list every route', ({ server }) => {
  const layers = server.getApp().router.stack.flatMap((layer) => layer.handle.stack ?? layer);
  const routes = layers
    .filter((layer) => layer.route)
    .map(({ route }) => `${Object.keys(route.methods)[0].toUpperCase()} ${route.path}`);
  expect(routes.sort()).toEqual(
    [...PUBLIC_ROUTES, ...PRIVATE_ROUTES.map(([route]) => route)].sort(),
  );
});

test.for(PRIVATE_ROUTES)(
  '%s keeps out everyone but the owner',
  async ([route, expectedStatus], { server, api, anonymous }) => {
    const ownerData = await createOwnerData(api);
    const otherApi = await createApiAccount(server.url, OTHER_PRACTITIONER);

    const anonymousResponse = await callRoute(anonymous, route, ownerData);
    const { status, body } = await callRoute(otherApi, route, ownerData);

    expect([describeRefusal(anonymousResponse), status]).toEqual([
      '401 unauthorized',
      expectedStatus,
    ]);
    expect(Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body)).not.toMatch(
      new RegExp(`${api.user.id}|Ana Silva`),
    );
    expect([await api.fetchBody('GET', '/export'), server.getFiles().size]).toEqual([ownerData, 2]);
  },
);
