import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createScheduler } from '../../services/sync/scheduler.js';
import { createSync } from '../../services/sync/sync.js';
import { createDisk, createMemoryDevice } from '../support/memoryDevice.js';

const MINUTE_MS = 60_000;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Starts a scheduler whose passes fail with `error`, if given. `passTimes` records each pass. */
async function startScheduler(error) {
  const device = createMemoryDevice({ disk: createDisk() });
  const passTimes = [];
  async function runPass() {
    passTimes.push(Date.now());
    if (error) throw error;
  }
  const scheduler = createScheduler({ device, sync: createSync({}), runPass });
  scheduler.start();
  await vi.advanceTimersByTimeAsync(0);
  return { device, scheduler, passTimes };
}

test('a burst of edits causes one pass', async () => {
  const { scheduler, passTimes } = await startScheduler();
  for (let count = 0; count < 5; count += 1) scheduler.handleEdit();
  await vi.advanceTimersByTimeAsync(5000);
  expect(passTimes).toHaveLength(2);
});

test('failing passes are never more than 30 seconds apart', async () => {
  const { passTimes } = await startScheduler(new Error('No connection'));
  await vi.advanceTimersByTimeAsync(60 * MINUTE_MS);
  const intervals = [...passTimes.slice(1), Date.now()].map(
    (time, index) => time - passTimes[index],
  );
  expect(Math.max(...intervals)).toBeLessThanOrEqual(30_000);
});

test.each([
  ['network', true],
  ['appState', 'active'],
])('a %s event ends the backoff at once', async (eventName, value) => {
  const { device, passTimes } = await startScheduler(new Error('No connection'));
  device.events.emit(eventName, value);
  await vi.advanceTimersByTimeAsync(0);
  expect(passTimes).toHaveLength(2);
});

test('Retry-After holds through a network event', async () => {
  const { device, passTimes } = await startScheduler({ retryAfterMs: 2 * MINUTE_MS });
  device.events.emit('network', true);
  await vi.advanceTimersByTimeAsync(3 * MINUTE_MS);
  expect(passTimes[1] - passTimes[0]).toBe(2 * MINUTE_MS);
});

test('a stopped scheduler runs nothing', async () => {
  const { scheduler, passTimes } = await startScheduler();
  scheduler.stop();
  scheduler.handleEdit();
  await vi.advanceTimersByTimeAsync(5 * MINUTE_MS);
  expect(passTimes).toHaveLength(1);
});

test('a stopped scheduler can be started again', async () => {
  const { scheduler, passTimes } = await startScheduler();
  scheduler.stop();
  await vi.advanceTimersByTimeAsync(5 * MINUTE_MS);
  scheduler.start();
  await vi.advanceTimersByTimeAsync(0);
  expect(passTimes).toHaveLength(2);
});
