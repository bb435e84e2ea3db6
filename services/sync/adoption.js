import { applyServerRecord, isUnsent } from '../store/entries.js';
import { hasUnsentWork } from '../store/visits.js';

function wouldDropUnsentWork(store, entry) {
  if (!entry.record) return false;
  switch (entry.kind) {
    case 'clients':
      return isUnsent(entry) || store.listClientSessions(entry.id).some(hasUnsentWork);
    case 'sessions':
      return hasUnsentWork(store.getSummary(entry.id));
    case 'photos':
      // The server's deletion of a replaced photo is expected.
      return (
        isUnsent(entry) && store.getVisit(entry.sessionId)?.photos.some(({ id }) => id === entry.id)
      );
    default:
      return isUnsent(entry);
  }
}

/** Applies the server's record, or null for a deletion. The key's visit must be loaded. */
export function adoptServerRecord(store, key, record) {
  if (record === null && wouldDropUnsentWork(store, store.getEntry(key))) {
    store.addNotice('droppedWork');
  }
  store.updateEntry(key, (entry) => applyServerRecord(entry, record));
}
