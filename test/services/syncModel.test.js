import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createApiClient } from '../../dev/apiClient.js';
import { createApiAccount } from '../support/apiAccount.js';
import { PRACTITIONER } from '../support/records.js';
import { NETWORK, startPhone } from '../support/testPhone.js';
import { startTestServer } from '../support/testServer.js';
import { applyEdit, createModel, EDIT_NAMES } from './syncModel.js';

const HISTORY_COUNT = Number(process.env.MODEL_HISTORIES ?? 30);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const CLOCK_OFFSETS_MS = [0, -3_600_000, 3_600_000];
const SETTLING_ROUND_COUNT = 3;

const editArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom(...EDIT_NAMES),
    fc.constantFrom('addSession', 'takePhoto', 'editNotes', 'editSession', 'completeSession'),
  ),
  choice: fc.nat(100),
});

const phoneFields = {
  phoneIndex: fc.nat(2),
  writesUntilCrash: fc.oneof({ weight: 3, arbitrary: fc.constant(Infinity) }, fc.nat(6)),
};

/** What happens to one request: a fault, and perhaps an edit while its reply is in transit. */
const requestArbitrary = fc.record({
  faultName: fc.oneof(
    { weight: 3, arbitrary: fc.constant('working') },
    fc.constantFrom(
      'offline',
      'lostReply',
      'lostReply',
      'captivePortal',
      'unauthorized',
      'rateLimited',
      'serverError',
    ),
  ),
  edit: fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, editArbitrary),
});

const commandArbitrary = fc.oneof(
  {
    weight: 10,
    arbitrary: fc.record({ type: fc.constant('edit'), ...phoneFields, edit: editArbitrary }),
  },
  {
    weight: 8,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      ...phoneFields,
      requests: fc.array(requestArbitrary, { maxLength: 6 }),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constantFrom('restart', 'compactJournal'), ...phoneFields }),
  },
  fc.record({ type: fc.constantFrom('backUpServer', 'restoreServer'), ...phoneFields }),
);

async function syncAndSignIn(phone) {
  const error = await phone.sync();
  phone.clearFault();
  if (phone.hasCrashed) return;
  // Anything but a connection or an API error is a defect in the sync itself.
  if (error && !error.code && error.message !== 'No connection') throw error;
  phone.writesUntilCrash = Infinity;
  if (error?.code === 'unauthorized') await phone.account.signIn(PRACTITIONER);
}

const COMMANDS = {
  edit: ({ model }, phone, { edit }) => applyEdit(phone, model, edit),
  sync({ model }, phone, { requests }) {
    const remainingRequests = [...requests];
    phone.onRequest = (sendRequest) => {
      const { faultName = 'working', edit } = remainingRequests.shift() ?? {};
      return NETWORK[faultName](sendRequest).finally(() => edit && applyEdit(phone, model, edit));
    };
    return syncAndSignIn(phone);
  },
  restart: (_system, phone) => phone.launch(),
  compactJournal: (_system, phone) =>
    Promise.allSettled([phone.store.persist({ maxJournalLength: 0 })]),
  backUpServer(system) {
    system.backup = system.server.createBackup();
  },
  restoreServer: ({ server, backup }) => server.restoreBackup(backup),
};

async function createSystem(server) {
  await createApiAccount(server.url);
  let nowMs = Date.now();
  const phones = await Promise.all(
    CLOCK_OFFSETS_MS.map((offsetMs) =>
      startPhone(server.url, { getTime: () => (nowMs += 1000) + offsetMs }),
    ),
  );
  const system = { server, phones, model: createModel(), backup: server.createBackup() };
  for (const name of ['addClient', 'addClient', 'addSession', 'takePhoto']) {
    await applyEdit(phones[0], system.model, { name, choice: 0 });
  }
  for (const phone of phones) await phone.sync();
  return system;
}

/** The step that a draft is open at belongs to each phone. */
function normalizeRecords({ user, clients, sessions, plans, photos }) {
  const indexById = (records) =>
    Object.fromEntries(
      records.map((record) => [record.id, { ...record, currentStep: null, furthestStep: null }]),
    );
  return {
    user,
    clients: indexById(clients),
    sessions: indexById(sessions),
    plans: indexById(plans),
    photos: indexById(photos),
  };
}

async function readPhoneRecords(phone) {
  const visits = await Promise.all(phone.store.listSessions().map(({ id }) => phone.loadVisit(id)));
  return normalizeRecords({
    user: phone.store.getProfile(),
    clients: phone.store.listClients(),
    sessions: visits.map((visit) => visit.session),
    plans: visits.flatMap((visit) => visit.plan ?? []),
    photos: visits.flatMap((visit) => visit.photos),
  });
}

async function assertConvergence(phones, records) {
  for (const phone of phones) {
    await phone.launch();
    const orphanPaths = [...phone.disk.files.keys()].filter(
      (path) => !records.photos[path.match(/([^/]+)\.\w+$/)[1]],
    );
    expect(await readPhoneRecords(phone), 'phone equals server').toEqual(records);
    expect(phone.store.countUnsent(), 'queue drained').toBe(0);
    expect(orphanPaths, 'no file without a record').toEqual([]);
  }
}

async function assertDurability(model, records, api) {
  const exists = (id) => Boolean(records.clients[id] ?? records.sessions[id] ?? records.photos[id]);
  expect([...model.deleted].filter(exists), 'deletions stick').toEqual([]);
  expect(
    [...model.completed].filter((id) => records.sessions[id]?.status === 'draft'),
    'completions stick',
  ).toEqual([]);
  expect(
    [...model.overwrittenTexts].filter((text) => JSON.stringify(records).includes(text)),
    'edits stick',
  ).toEqual([]);
  for (const [id, { pathIds, bytes }] of model.saved) {
    if (pathIds.some((pathId) => model.removable.has(pathId)) && !exists(id)) continue;
    expect(exists(id), 'saved record exists').toBe(true);
    if (bytes) {
      expect(await api.fetchBody('GET', `/photos/${id}/file`), 'photo is intact').toEqual(bytes);
    }
  }
}

async function checkHistory(commands) {
  const server = await startTestServer();
  try {
    const system = await createSystem(server);
    for (const command of commands) {
      const phone = system.phones[command.phoneIndex];
      phone.writesUntilCrash = command.writesUntilCrash;
      await COMMANDS[command.type](system, phone, command);
      if (phone.hasCrashed) await phone.launch();
      phone.writesUntilCrash = Infinity;
    }
    for (let round = 0; round <= SETTLING_ROUND_COUNT; round += 1) {
      for (const phone of system.phones) await syncAndSignIn(phone);
    }

    const { token } = await createApiClient(server.url).fetchBody(
      'POST',
      '/auth/signin',
      PRACTITIONER,
    );
    const api = createApiClient(server.url, token);
    const records = normalizeRecords(await api.fetchBody('GET', '/export'));
    await assertConvergence(system.phones, records);
    await assertDurability(system.model, records, api);
  } finally {
    await server.close();
  }
}

test(
  'three phones converge and lose nothing, whatever fails',
  { timeout: HISTORY_COUNT * 10_000 },
  async () => {
    const histories = fc.array(commandArbitrary, { minLength: 15, maxLength: 50, size: 'max' });
    await fc.assert(fc.asyncProperty(histories, checkHistory), {
      numRuns: HISTORY_COUNT,
      seed: SEED,
      endOnFailure: !process.env.MODEL_SHRINK,
    });
  },
);
