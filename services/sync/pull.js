import { createKey, markForResend } from '../store/entries.js';
import { adoptServerRecord } from './adoption.js';

const ROOT_KINDS = ['profile', 'clients', 'products'];
const VISIT_BATCH_SIZE = 200;

// Launch reads every visit in the journal, so it is kept short except during a long pull.
const MAX_JOURNAL_LENGTH = { idle: 16, bulk: 2000 };

/** Queues everything for a restored server. The pull that follows clears what the server has. */
async function markAllForResend(store) {
  for (const entry of store.listRootEntries()) store.updateEntry(entry, markForResend);
  const sessionIds = store.listVisitIds();
  for (let start = 0; start < sessionIds.length; start += VISIT_BATCH_SIZE) {
    const batch = sessionIds.slice(start, start + VISIT_BATCH_SIZE);
    await store.runWithVisits(batch, () => {
      for (const entry of batch.flatMap(store.getVisitEntries)) {
        store.updateEntry(entry, markForResend);
      }
      return store.persistInBackground({ maxJournalLength: MAX_JOURNAL_LENGTH.bulk });
    });
  }
}

async function applyPage(store, page, requestedCursor) {
  // The tombstone of a photo that the server never stored names no session, and is skipped.
  const changes = page.changes
    .map(({ kind, id, sessionId, record }) => ({ key: createKey(kind, id, sessionId), record }))
    .filter(({ key }) => key.sessionId || ROOT_KINDS.includes(key.kind));
  const sessionIds = [...new Set(changes.map(({ key }) => key.sessionId))].filter(Boolean);

  await store.runWithVisits(sessionIds, () => {
    for (const { key, record } of changes) adoptServerRecord(store, key, record);
    // The store resets the cursor when it finds a damaged value, and that reset must stand.
    if (store.getMetadata().cursor === requestedCursor) {
      store.updateMetadata({ cursor: page.cursor });
    }
    return store.persistInBackground({
      maxJournalLength: MAX_JOURNAL_LENGTH[page.more ? 'bulk' : 'idle'],
    });
  });
}

/** Applies the server's change feed until it is exhausted. */
export async function pullChanges({ store, api }) {
  let hasMore = true;
  while (hasMore) {
    const { cursor, epoch } = store.getMetadata();
    const page = await api.fetchChanges(cursor);
    const isNewEpoch = page.epoch !== epoch;
    if (isNewEpoch) {
      await markAllForResend(store);
      store.updateMetadata({ epoch: page.epoch, cursor: 0 });
    }
    // A cursor from another epoch selects arbitrary changes, so that page is discarded.
    if (!isNewEpoch || cursor === 0) {
      await applyPage(store, page, cursor);
      hasMore = page.more;
    }
  }
  if (!store.getMetadata().hasPulledAll) {
    store.updateMetadata({ hasPulledAll: true });
    await store.persistInBackground();
  }
}
