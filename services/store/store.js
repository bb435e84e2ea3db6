import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { StorageError } from '../errors.js';
import { createCatalog } from './catalog.js';
import { createEntryTable } from './entryTable.js';
import { createJournal } from './journal.js';
import { createMetadata } from './metadata.js';
import { createPartitionCache } from './partitionCache.js';
import {
  getVisitName,
  isVisitName,
  JOURNAL,
  METADATA,
  parseVisitName,
  RECORD_SHARDS,
  SUMMARY_SHARDS,
} from './partitionNames.js';
import { buildVisit } from './visits.js';

/**
 * Opens one account's store. Changes apply to memory at once and `persist` writes them, so a
 * failed write keeps the user's input. `removeFiles(key)` runs once the tombstone of a session or
 * photo is stored.
 */
export async function openStore({ storage, removeFiles }) {
  const partitions = createPartitionCache(storage);
  const launchNames = [METADATA, JOURNAL, ...RECORD_SHARDS, ...SUMMARY_SHARDS];
  const unreadableLaunchNames = await partitions.loadPartitions(launchNames);

  const state = createStore(() => ({ revision: 0, saveError: null }));
  const runExclusive = pLimit(1);
  const deletedKeys = [];
  const visitViews = new WeakMap();
  const metadata = createMetadata(partitions);
  const catalog = createCatalog();
  const journal = createJournal({ partitions, catalog });
  const onDelete = (key) => deletedKeys.push(key);
  const table = createEntryTable({ partitions, catalog, journal, onDelete });

  const notifySubscribers = () => state.setState(({ revision }) => ({ revision: revision + 1 }));

  async function writeChanges() {
    const deletedCount = deletedKeys.length;
    journal.stageJournal();
    await partitions.writePartitions();
    for (const key of deletedKeys.slice(0, deletedCount)) await removeFiles(key);
    deletedKeys.splice(0, deletedCount);
  }

  /** Shows the changes made so far, and resolves once they are stored. */
  function persist({ maxJournalLength = Infinity } = {}) {
    notifySubscribers();
    return runExclusive(async () => {
      try {
        await writeChanges();
        if (journal.listVisitIds().length > maxJournalLength && deletedKeys.length === 0) {
          await journal.compactJournal();
          await writeChanges();
        }
      } catch (saveError) {
        state.setState({ saveError });
        throw saveError;
      }
      if (state.getState().saveError) state.setState({ saveError: null });
    });
  }

  /** Lets sync continue on a full phone, where `saveError` already shows the failed write. */
  async function persistInBackground(options) {
    try {
      await persist(options);
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
    }
  }

  /** Resets the cursor before overwriting damaged values, so that the next pull refills them. */
  async function replaceUnreadablePartitions(names) {
    if (names.length === 0) return;
    metadata.addNotice('unreadableData');
    metadata.updateMetadata({ cursor: 0 });
    await partitions.writePartitions([(name) => name === METADATA]);
    for (const name of names.filter((other) => other !== METADATA)) {
      if (isVisitName(name)) table.setVisit(parseVisitName(name), []);
      else partitions.setPartition(name, []);
    }
  }

  async function loadVisits(sessionIds) {
    const names = sessionIds.filter((id) => !table.isVisitLoaded(id)).map(getVisitName);
    if (names.length === 0) return;
    await replaceUnreadablePartitions(await partitions.loadPartitions(names));
    notifySubscribers();
  }

  const retainVisits = (sessionIds) => partitions.retainPartitions(sessionIds.map(getVisitName));

  /** Runs `operation` while the visits are in memory. */
  async function runWithVisits(sessionIds, operation) {
    const releaseVisits = retainVisits(sessionIds);
    try {
      await loadVisits(sessionIds);
      return await operation();
    } finally {
      releaseVisits();
    }
  }

  /** Returns the visit, null if it does not exist, or undefined until it is loaded. */
  function getVisit(sessionId) {
    if (!table.isVisitLoaded(sessionId)) return undefined;
    const entries = table.getVisitEntries(sessionId);
    if (!visitViews.has(entries)) visitViews.set(entries, buildVisit(entries));
    return visitViews.get(entries);
  }

  async function buildIndexes() {
    const staleVisitNames =
      unreadableLaunchNames.length > 0 ? (await storage.listNames()).filter(isVisitName) : [];
    const visitNames = [
      ...new Set([...journal.listVisitIds().map(getVisitName), ...staleVisitNames]),
    ];
    const unreadableVisitNames = await partitions.loadPartitions(visitNames);

    const rootEntries = table.listRootEntries();
    rootEntries.forEach(catalog.indexEntry);
    for (const shard of SUMMARY_SHARDS) {
      partitions.getPartition(shard)?.forEach(catalog.indexSummary);
    }
    for (const sessionId of visitNames.map(parseVisitName)) {
      table.indexVisit(sessionId, table.getVisitEntries(sessionId));
    }
    // Finishes a cascade that a crash interrupted.
    for (const { kind, id, record } of rootEntries) {
      if (kind === 'clients' && record === null) table.deleteClientVisits(id);
    }
    await replaceUnreadablePartitions([...unreadableLaunchNames, ...unreadableVisitNames]);
  }

  await buildIndexes();

  return {
    ...catalog.queries,
    ...metadata,
    state,
    getVisit,
    getEntry: table.getEntry,
    getVisitEntries: table.getVisitEntries,
    listRootEntries: table.listRootEntries,
    isDeleted: table.isDeleted,
    updateEntry: table.updateEntry,
    listRecentVisitIds: journal.listVisitIds,
    markVisitRecent: journal.addVisit,
    loadVisits,
    retainVisits,
    runWithVisits,
    persist,
    persistInBackground,
  };
}
