const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter. Only the server's `retryAfterMs` can exceed the cap. */
export function getBackoffDelay(failureCount, retryAfterMs = 0) {
  const ceilingMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.max(ceilingMs * (0.5 + Math.random() / 2), retryAfterMs);
}
