import { randomUUID } from 'node:crypto';
import { createAccount } from '../../services/account/account.js';
import { SMALL_PDF } from './apiAccount.js';
import { SMALL_JPEG } from './images.js';
import { createDisk, createMemoryDevice } from './memoryDevice.js';
import { ASSESSMENT, CLIENT_FIELDS, PRACTITIONER } from './records.js';

export const FRONT_SLOT = { phase: 'before', angle: 'front', isExtra: false };

const respondWithError = (status, code, headers) => async () =>
  Response.json({ error: { code, message: `Injected ${code}` } }, { status, headers });

/** Values for `phone.onRequest`. Each receives a function that sends the real request. */
export const NETWORK = {
  working: (sendRequest) => sendRequest(),
  offline: () => Promise.reject(new Error('Network request failed')),
  lostReply: (sendRequest) =>
    sendRequest()
      .then((response) => response.arrayBuffer())
      .then(NETWORK.offline),
  captivePortal: async () =>
    new Response('<h1>Guest wifi</h1>', { headers: { 'Content-Type': 'text/html' } }),
  unauthorized: respondWithError(401, 'unauthorized'),
  refusal: respondWithError(400, 'invalid'),
  rateLimited: respondWithError(429, 'rate_limited', { 'Retry-After': '120' }),
  serverError: respondWithError(500, 'internal'),
};

/** The app's real services on a memory device. Sync runs only when a test calls `sync`. */
export class TestPhone {
  onRequest = NETWORK.working;
  isStorageFull = false;
  /** The app crashes when it attempts one write more than this. */
  writesUntilCrash = Infinity;
  writtenByteCount = 0;

  constructor(apiUrl, { disk = createDisk(), ...deviceOverrides } = {}) {
    this.disk = disk;
    this.deviceOverrides = {
      apiUrl,
      printer: { createPdf: async () => SMALL_PDF },
      ...deviceOverrides,
    };
  }

  get workspace() {
    return this.account.state.getState().workspace;
  }

  get store() {
    return this.workspace.store;
  }

  get records() {
    return this.workspace.records;
  }

  get hasCrashed() {
    return this.writesUntilCrash < 0;
  }

  /** Starts the app, or ends it without warning and starts it again. */
  async launch() {
    const isRunning = () => this.device === device && !this.hasCrashed;
    const device = createMemoryDevice({
      disk: this.disk,
      beforeWrite: (byteCount) => {
        if (isRunning()) this.writesUntilCrash -= 1;
        if (!isRunning()) throw new Error('The app has crashed');
        if (this.isStorageFull && byteCount > 0) throw new Error('SQLITE_FULL');
        this.writtenByteCount += byteCount;
      },
      fetch: (url, options) =>
        isRunning()
          ? this.onRequest(() => fetch(url, options), `${options.method} ${new URL(url).pathname}`)
          : NETWORK.offline(),
      ...this.deviceOverrides,
    });
    this.writesUntilCrash = Infinity;
    this.device = device;
    this.account = createAccount(device);
    await this.account.restoreAccount();
  }

  /** Applies `fault`, one of NETWORK, to requests whose "METHOD /path" matches `pattern`. */
  injectFault(fault, pattern = /./) {
    this.onRequest = (sendRequest, requestLine) =>
      pattern.test(requestLine) ? fault(sendRequest) : sendRequest();
  }

  clearFault() {
    this.onRequest = NETWORK.working;
  }

  /** Runs one background pass, and returns the error that ended it, if any. */
  sync() {
    this.workspace.sync.resetBackoff();
    return this.workspace.runBackgroundPass().catch((error) => error);
  }

  async addClient(fields) {
    const id = randomUUID();
    await this.records.saveClient(id, { ...CLIENT_FIELDS, ...fields });
    return id;
  }

  async addSession(clientId) {
    const id = randomUUID();
    await this.records.createSession(id, clientId ?? (await this.addClient()));
    return id;
  }

  addPhoto(sessionId, slot = FRONT_SLOT, bytes = SMALL_JPEG) {
    const uri = `camera/${randomUUID()}.jpg`;
    this.disk.temporaryFiles.set(uri, bytes);
    return this.workspace.photoEditor
      .addPhoto({ sessionId, slot, uri })
      .finally(() => this.disk.temporaryFiles.delete(uri));
  }

  async addCompletedSession(clientId, fields) {
    const sessionId = await this.addSession(clientId);
    await this.addPhoto(sessionId);
    await this.records.updateSession(sessionId, { ...ASSESSMENT, ...fields });
    await this.records.completeSession(sessionId);
    return sessionId;
  }

  loadVisit(sessionId) {
    return this.store.runWithVisits([sessionId], () => this.store.getVisit(sessionId));
  }
}

/** Launches a phone, signs in to an existing account, and syncs once. */
export async function startPhone(apiUrl, { practitioner = PRACTITIONER, ...options } = {}) {
  const phone = new TestPhone(apiUrl, options);
  await phone.launch();
  await phone.account.signIn(practitioner);
  await phone.sync();
  return phone;
}
