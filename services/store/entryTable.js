import { dequal } from 'dequal';
import { createKey, createTombstone, isSameKey } from './entries.js';
import { getRecordShard, getVisitName, RECORD_SHARDS } from './partitionNames.js';
import { summarizeVisit } from './visits.js';

const NO_ENTRIES = [];

function replaceEntry(entries, entry) {
  if (!entries.some((other) => isSameKey(other, entry))) return [...entries, entry];
  return entries.map((other) => (isSameKey(other, entry) ? entry : other));
}

/**
 * Reads and changes entries in memory, synchronously, keeping the indexes current and cascading
 * deletions. `onDelete(key)` is called for each session and photo that becomes a tombstone.
 */
export function createEntryTable({ partitions, catalog, journal, onDelete }) {
  const { getSummary, listClientSessions } = catalog.queries;
  const getEntries = (name) => partitions.getPartition(name) ?? NO_ENTRIES;

  /** A visit without a summary has nothing stored, so it needs no loading. */
  const isVisitLoaded = (sessionId) =>
    !getSummary(sessionId) || partitions.isLoaded(getVisitName(sessionId));

  function getVisitEntries(sessionId) {
    if (!isVisitLoaded(sessionId)) throw new Error(`Visit ${sessionId} is not loaded`);
    return getEntries(getVisitName(sessionId));
  }

  /** Returns the entry, or the bare key if there is none. */
  function getEntry({ kind, id, sessionId }) {
    const key = { kind, id, sessionId };
    const entries = sessionId ? getVisitEntries(sessionId) : getEntries(getRecordShard(id));
    return entries.find((entry) => isSameKey(entry, key)) ?? key;
  }

  const isDeleted = (key) => getEntry(key).record === null;

  function indexVisit(sessionId, entries) {
    journal.addVisit(sessionId);
    const summary = summarizeVisit(sessionId, entries);
    if (!dequal(summary, getSummary(sessionId))) catalog.indexSummary(summary);
  }

  function setVisit(sessionId, entries) {
    partitions.setPartition(getVisitName(sessionId), entries);
    indexVisit(sessionId, entries);
  }

  /** The tombstone of a session stands for its plan, photos and sends. */
  function deleteVisit(tombstone) {
    setVisit(tombstone.id, [tombstone]);
    onDelete(tombstone);
  }

  function deleteClientVisits(clientId) {
    for (const { id } of listClientSessions(clientId)) {
      deleteVisit(createTombstone(createKey('sessions', id)));
    }
  }

  function putRootEntry(entry) {
    const shard = getRecordShard(entry.id);
    partitions.setPartition(shard, replaceEntry(getEntries(shard), entry));
    catalog.indexEntry(entry);
    if (entry.kind === 'clients' && entry.record === null) deleteClientVisits(entry.id);
  }

  function putSessionEntry(entry) {
    if (entry.record === null) {
      deleteVisit(entry);
    } else if (isDeleted(createKey('clients', entry.record.clientId))) {
      deleteVisit(createTombstone(entry));
    } else {
      setVisit(entry.id, replaceEntry(getVisitEntries(entry.id), entry));
    }
  }

  function putChildEntry(entry) {
    if (isDeleted(createKey('sessions', entry.sessionId))) return;
    setVisit(entry.sessionId, replaceEntry(getVisitEntries(entry.sessionId), entry));
    if (entry.kind === 'photos' && entry.record === null) onDelete(entry);
  }

  /** Replaces the entry at `key` with `update(entry)`. */
  function updateEntry(key, update) {
    const previous = getEntry(key);
    const entry = update(previous);
    if (dequal(entry, previous)) return;
    if (!key.sessionId) putRootEntry(entry);
    else if (key.kind === 'sessions') putSessionEntry(entry);
    else putChildEntry(entry);
  }

  return {
    getEntry,
    getVisitEntries,
    listRootEntries: () => RECORD_SHARDS.flatMap(getEntries),
    isVisitLoaded,
    isDeleted,
    updateEntry,
    indexVisit,
    setVisit,
    deleteClientVisits,
  };
}
