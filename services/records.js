import { formatIsoDate } from '../domain/dates.js';
import { recordHealthCheck } from '../domain/health.js';
import { resolvePlan } from '../domain/planEditing.js';
import { suggestPlan } from '../domain/planRules.js';
import {
  getFindings,
  isCompleted,
  listMissingSteps,
  LOCKED_FIELDS,
  STEP_TITLES,
} from '../domain/session.js';
import { UserError } from './errors.js';
import { applyEdit, createKey, createTombstone, setFlags } from './store/entries.js';

/**
 * The user's edits. Each applies to memory at once and resolves when it is stored on the phone.
 * An edit inside a visit needs that visit loaded.
 */
export function createRecordService({ device, store, userId, onEdit }) {
  function editEntry(key, changes, flags = {}) {
    const affectedKeys = [
      key,
      key.sessionId && createKey('sessions', key.sessionId),
      changes.clientId && createKey('clients', changes.clientId),
    ];
    if (affectedKeys.filter(Boolean).some(store.isDeleted)) {
      throw new UserError('This has been deleted, so it can’t be changed.');
    }
    store.updateEntry(key, (entry) => setFlags(applyEdit(entry, changes, device.getTime()), flags));
  }

  function commitEdits() {
    onEdit();
    return store.persist();
  }

  async function saveRecord(key, changes, flags) {
    editEntry(key, changes, flags);
    await commitEdits();
  }

  async function deleteRecords(keys) {
    for (const key of keys) store.updateEntry(key, () => createTombstone(key, { isDirty: true }));
    await commitEdits();
  }

  function editSession(sessionId, changes) {
    const session = store.getVisit(sessionId)?.session;
    if (session && isCompleted(session) && LOCKED_FIELDS.some((field) => field in changes)) {
      throw new UserError('This session is completed, so its assessment is locked.');
    }
    if (changes.sessionDate > formatIsoDate(device.getTime())) {
      throw new UserError('A session can’t be dated in the future.');
    }
    editEntry(createKey('sessions', sessionId), changes);
  }

  async function updateSession(sessionId, changes) {
    editSession(sessionId, changes);
    await commitEdits();
  }

  /** Makes no new stamp, so that paging through a stale draft cannot overwrite real answers. */
  async function goToStep(sessionId, currentStep) {
    store.updateEntry(createKey('sessions', sessionId), (entry) => {
      if (!entry.record) return entry;
      const furthestStep = Math.max(entry.record.furthestStep, entry.record.currentStep);
      return { ...entry, record: { ...entry.record, currentStep, furthestStep } };
    });
    await store.persist();
  }

  /** Records the answers on the client and, if `sessionId` is given, as confirmed that day. */
  async function saveHealthCheck(clientId, answers, sessionId) {
    editEntry(
      createKey('clients', clientId),
      recordHealthCheck(store.getClient(clientId), answers),
    );
    if (sessionId) editSession(sessionId, { healthFlags: answers.healthFlags });
    await commitEdits();
  }

  async function completeSession(sessionId) {
    const visit = store.getVisit(sessionId);
    const { session } = visit;
    if (!isCompleted(session)) {
      const [missing] = listMissingSteps(visit);
      if (missing) throw new UserError(`${STEP_TITLES[missing.step]}: ${missing.detail}`);
      // An untouched plan is only a suggestion until now.
      const suggestion = suggestPlan(getFindings(store.getClient(session.clientId), session));
      const plan = resolvePlan(visit.plan, suggestion.plan);
      editEntry(createKey('plans', sessionId), { ...plan, sessionId });
      const completedAt = new Date(device.getTime()).toISOString();
      editSession(sessionId, { status: 'completed', completedAt });
    }
    await commitEdits();
  }

  async function dismissNotice(notice) {
    store.removeNotice(notice);
    await store.persist();
  }

  return {
    saveRecord,
    deleteRecords,
    saveProfile: (changes) => saveRecord(createKey('profile', userId), changes),
    saveClient: (id, changes) => saveRecord(createKey('clients', id), changes),
    deleteClient: (id) => deleteRecords([createKey('clients', id)]),
    saveProduct: (id, changes) => saveRecord(createKey('products', id), changes),
    deleteProduct: (id) => deleteRecords([createKey('products', id)]),
    createSession: (id, clientId) =>
      updateSession(id, { clientId, sessionDate: formatIsoDate(device.getTime()) }),
    updateSession,
    deleteSession: (id) => deleteRecords([createKey('sessions', id)]),
    savePlan: (sessionId, plan) =>
      saveRecord(createKey('plans', sessionId), { ...plan, sessionId }),
    goToStep,
    saveHealthCheck,
    completeSession,
    dismissNotice,
  };
}
