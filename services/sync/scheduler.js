import { getBackoffDelay } from './backoff.js';

const EDIT_DELAY_MS = 1000;
const POLL_INTERVAL_MS = 30_000;

/** Runs `runPass` at launch, after edits, on resume, on network events, and on a timer. */
export function createScheduler({ device, sync, runPass }) {
  let timer = null;
  let scheduledAt = Infinity;
  let earliestAt = 0;
  let failureCount = 0;
  let isActive = false;
  let subscriptions = [];

  /** Moves the next pass earlier, never later, and never before the server's Retry-After. */
  function schedulePass(delayMs) {
    const runAt = Math.max(Date.now() + delayMs, earliestAt);
    if (!isActive || runAt >= scheduledAt) return;
    clearTimeout(timer);
    scheduledAt = runAt;
    timer = setTimeout(runScheduledPass, runAt - Date.now());
  }

  function getIdleDelay() {
    const delays = Object.values(sync.retries.getState())
      .map(({ retryAt }) => retryAt - Date.now())
      .filter((delayMs) => delayMs > 0);
    return Math.min(POLL_INTERVAL_MS, ...delays);
  }

  async function runScheduledPass() {
    scheduledAt = Infinity;
    // One waiting pass is enough: it will send the same work.
    if (sync.isPassWaiting()) {
      schedulePass(EDIT_DELAY_MS);
      return;
    }
    try {
      await runPass();
      failureCount = 0;
      schedulePass(getIdleDelay());
    } catch (error) {
      // The error is shown through `sync.state`.
      failureCount += 1;
      earliestAt = Date.now() + (error.retryAfterMs ?? 0);
      schedulePass(error.status === 401 ? POLL_INTERVAL_MS : getBackoffDelay(failureCount));
    }
  }

  function restartSync() {
    failureCount = 0;
    sync.resetBackoff();
    schedulePass(0);
  }

  function handleNetworkChange(isConnected) {
    if (!isConnected) sync.state.setState({ isOnline: false });
    restartSync();
  }

  return {
    restartSync,

    /** During backoff, an edit waits for the pass that is already scheduled. */
    handleEdit() {
      if (failureCount === 0) schedulePass(EDIT_DELAY_MS);
    },

    start() {
      isActive = true;
      subscriptions = [
        device.subscribeToNetwork(handleNetworkChange),
        device.subscribeToAppState((appState) => appState === 'active' && restartSync()),
      ];
      restartSync();
    },

    stop() {
      isActive = false;
      scheduledAt = Infinity;
      clearTimeout(timer);
      subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
