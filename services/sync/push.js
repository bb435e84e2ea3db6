import { createStore } from 'zustand/vanilla';
import { ApiError } from '../errors.js';
import { UNREADABLE } from '../store/encryptedStorage.js';
import { setFlags } from '../store/entries.js';
import { adoptServerRecord } from './adoption.js';
import { getBackoffDelay } from './backoff.js';
import { formatKey, runWithQueue } from './queue.js';

const PASS_ENDING_CODES = ['unauthorized', 'account_deleted', 'rate_limited'];
const DAMAGED_PHOTO_MESSAGE = 'The photo’s file on this phone is damaged. Delete it and retake it.';

/** Returns the ids that must reach the server before `entry` can. */
const listPrerequisiteIds = ({ sessionId, record }) =>
  [record?.clientId, sessionId, record?.replacesId].filter(Boolean);

/** Returns the prerequisite that is unmet while `entry` is unsent, or null. */
function getBlockedId({ kind, id, sessionId, record }) {
  if (kind === 'plans') return null;
  // A deleted photo may be making room in its session for a new one.
  return kind === 'photos' && record === null ? sessionId : id;
}

export function createPusher({ store, api, photoFiles }) {
  /** Maps the key of each entry in backoff to `{message, failureCount, retryAt}`. */
  const retries = createStore(() => ({}));

  function setRetry(key, retry) {
    const { [formatKey(key)]: previous, ...others } = retries.getState();
    if (retry) retries.setState({ [formatKey(key)]: retry });
    else if (previous) retries.setState(others, true);
  }

  const getRetry = (key) => retries.getState()[formatKey(key)];
  const isDue = (entry) => !entry.error && (getRetry(entry)?.retryAt ?? 0) <= Date.now();

  function handleRefusal(entry, error) {
    if (error.code === 'deleted') {
      adoptServerRecord(store, entry, null);
    } else if (error.isTransient || ['parent_missing', 'not_found'].includes(error.code)) {
      const failureCount = (getRetry(entry)?.failureCount ?? 0) + 1;
      const retryAt = Date.now() + getBackoffDelay(failureCount, error.retryAfterMs);
      setRetry(entry, { message: error.message, failureCount, retryAt });
    } else {
      setFlagsIfUnchanged(entry, { error: error.message });
    }
  }

  /** An entry edited or deleted since `sentEntry` was read keeps its own flags. */
  function setFlagsIfUnchanged(sentEntry, flags) {
    store.updateEntry(sentEntry, (entry) => (entry === sentEntry ? setFlags(entry, flags) : entry));
  }

  /** Returns whether the entry left the queue. Throws if the whole pass must end. */
  async function sendEntry(entry, sendRequest) {
    try {
      adoptServerRecord(store, entry, await sendRequest(entry));
      setRetry(entry, null);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError) || PASS_ENDING_CODES.includes(error.code)) throw error;
      handleRefusal(entry, error);
      return error.code === 'deleted';
    } finally {
      await store.persistInBackground();
    }
  }

  async function pushRecords(keys) {
    const blockedIds = new Set();
    for (const key of keys) {
      const entry = store.getEntry(key);
      if (!entry.isDirty) continue;
      const isBlocked = listPrerequisiteIds(entry).some((id) => blockedIds.has(id));
      const sendRequest = entry.record ? api.putRecord : api.deleteRecord;
      const isSettled = !isBlocked && isDue(entry) && (await sendEntry(entry, sendRequest));
      if (!isSettled) blockedIds.add(getBlockedId(entry));
    }
  }

  async function uploadPhoto(entry) {
    const bytes = await photoFiles.readPhoto(entry, 'full');
    if (bytes === null || bytes === UNREADABLE) {
      // After a restore, every phone is asked for the file, including those that never held it.
      setFlagsIfUnchanged(entry, bytes ? { error: DAMAGED_PHOTO_MESSAGE } : { needsUpload: false });
      await store.persistInBackground();
      return;
    }
    await sendEntry(entry, () => api.uploadPhoto(entry.id, bytes));
  }

  async function uploadPhotos(keys, shouldYield) {
    for (const key of keys) {
      if (shouldYield()) return;
      const entry = store.getEntry(key);
      if (entry.needsUpload && !entry.isDirty && isDue(entry)) await uploadPhoto(entry);
    }
  }

  return {
    retries,
    pushRecords: () => runWithQueue(store, pushRecords),
    uploadPhotos: (shouldYield) => runWithQueue(store, (keys) => uploadPhotos(keys, shouldYield)),
    resetBackoff: () => retries.setState({}, true),
  };
}
