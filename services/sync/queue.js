import { RECORD_SCHEMAS } from '../../domain/recordSchemas.js';
import { isUnsent } from '../store/entries.js';

const KIND_ORDER = Object.keys(RECORD_SCHEMAS);

const getRank = (entry) => (entry.record === null ? -1 : KIND_ORDER.indexOf(entry.kind));

export const formatKey = ({ kind, id }) => `${kind}/${id}`;

/** Lists the unsent entries: deletions first, then parents before children. Visits must be loaded. */
export function listQueue(store, sessionIds) {
  const visitEntries = sessionIds.flatMap(store.getVisitEntries).filter(isUnsent);
  return [...store.listUnsentRootEntries(), ...visitEntries].sort(
    (left, right) => getRank(left) - getRank(right),
  );
}

/** Runs `operation(entries)` on the queue while its visits are in memory. */
export function runWithQueue(store, operation) {
  const sessionIds = store.listUnsentVisitIds();
  return store.runWithVisits(sessionIds, () => operation(listQueue(store, sessionIds)));
}
