import { UNREADABLE } from './encryptedStorage.js';
import { isVisitName, JOURNAL, METADATA, RECORD_SHARDS, SUMMARY_SHARDS } from './partitionNames.js';

const MAX_IDLE_VISITS = 100;

// A crash can separate any two writes. The journal precedes the visits that it lists, clients
// precede their visits, and summaries and the cursor follow the changes that they cover.
const WRITE_STAGES = [
  (name) => name === JOURNAL,
  (name) => RECORD_SHARDS.includes(name),
  isVisitName,
  (name) => SUMMARY_SHARDS.includes(name),
  (name) => name === METADATA,
];

/** Holds partitions in memory and tracks the unsaved ones. Values are replaced, never mutated. */
export function createPartitionCache(storage) {
  const values = new Map();
  const unsavedNames = new Set();
  const retainCounts = new Map();

  /** Loads the partitions that are not in memory, and returns the names of the unreadable ones. */
  async function loadPartitions(names) {
    const missingNames = names.filter((name) => !values.has(name));
    if (missingNames.length === 0) return [];
    const storedValues = await storage.readValues(missingNames);
    const unreadableNames = [];
    missingNames.forEach((name, index) => {
      // A concurrent load or write got there first.
      if (values.has(name)) return;
      const isUnreadable = storedValues[index] === UNREADABLE;
      if (isUnreadable) unreadableNames.push(name);
      values.set(name, isUnreadable ? null : storedValues[index]);
    });
    return unreadableNames;
  }

  function adjustRetainCounts(names, delta) {
    for (const name of names) {
      const count = (retainCounts.get(name) ?? 0) + delta;
      if (count > 0) retainCounts.set(name, count);
      else retainCounts.delete(name);
    }
  }

  function evictIdleVisits() {
    const idleNames = [...values.keys()].filter(
      (name) => isVisitName(name) && !retainCounts.has(name) && !unsavedNames.has(name),
    );
    idleNames.slice(0, -MAX_IDLE_VISITS).forEach((name) => values.delete(name));
  }

  /** Keeps partitions in memory until the returned function is called. */
  function retainPartitions(names) {
    adjustRetainCounts(names, 1);
    return () => {
      adjustRetainCounts(names, -1);
      evictIdleVisits();
    };
  }

  /** Writes one snapshot of the unsaved partitions that `stages` select, stage by stage. */
  async function writePartitions(stages = WRITE_STAGES) {
    const snapshot = [...unsavedNames].map((name) => [name, values.get(name)]);
    for (const isInStage of stages) {
      const pairs = snapshot.filter(([name]) => isInStage(name));
      await storage.writeValues(pairs);
      for (const [name, value] of pairs) {
        if (values.get(name) === value) unsavedNames.delete(name);
      }
    }
  }

  return {
    loadPartitions,
    retainPartitions,
    writePartitions,
    isLoaded: (name) => values.has(name),
    getPartition: (name) => values.get(name),
    setPartition(name, value) {
      values.set(name, value);
      unsavedNames.add(name);
    },
  };
}
