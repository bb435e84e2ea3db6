import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { ConnectionError } from '../errors.js';
import { setFlags } from '../store/entries.js';
import { pullChanges } from './pull.js';
import { createPusher } from './push.js';
import { runWithQueue } from './queue.js';

/** Runs sync passes for one account, one at a time. The scheduler decides when. */
export function createSync({ store, api, photoFiles }) {
  /** `error` is why the last pass ended early. */
  const state = createStore(() => ({ isOnline: true, needsSignIn: false, error: null }));
  const pusher = createPusher({ store, api, photoFiles });
  const runExclusive = pLimit(1);

  const isPassWaiting = () => runExclusive.pendingCount > 0;

  function setOutcome(error) {
    const isOffline = error instanceof ConnectionError || error?.code === 'unexpected_response';
    const needsSignIn = isOffline ? state.getState().needsSignIn : error?.code === 'unauthorized';
    state.setState({ isOnline: !isOffline, needsSignIn, error });
  }

  function runPass(operation) {
    return runExclusive(async () => {
      try {
        await operation();
      } catch (error) {
        setOutcome(error);
        throw error;
      }
    });
  }

  async function exchangeRecords() {
    await pullChanges({ store, api });
    setOutcome(null);
    await pusher.pushRecords();
  }

  /** Photo uploads yield to a waiting pass, so that emailing never waits behind a long queue. */
  async function exchangeAll() {
    await exchangeRecords();
    await pusher.uploadPhotos(isPassWaiting);
  }

  async function retryFailed() {
    pusher.resetBackoff();
    await runWithQueue(store, (entries) => {
      for (const entry of entries) store.updateEntry(entry, () => setFlags(entry, { error: null }));
      return store.persistInBackground();
    });
    await runPass(exchangeAll);
  }

  return {
    state,
    retries: pusher.retries,
    resetBackoff: pusher.resetBackoff,
    syncRecords: () => runPass(exchangeRecords),
    syncAll: () => runPass(exchangeAll),
    retryFailed,
    isPassWaiting,
  };
}
