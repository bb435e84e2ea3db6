import { getSummaryShard, JOURNAL } from './partitionNames.js';
import { compareSummaries } from './visits.js';

/**
 * Lists the visits changed since their summaries were stored. A save therefore writes the visit
 * alone, and launch rebuilds the listed summaries.
 */
export function createJournal({ partitions, catalog }) {
  const sessionIds = new Set(partitions.getPartition(JOURNAL));
  let isModified = false;

  function addVisit(sessionId) {
    isModified ||= !sessionIds.has(sessionId);
    sessionIds.add(sessionId);
  }

  /** Call synchronously before `writePartitions`, so that both see the same visits. */
  function stageJournal() {
    if (isModified) partitions.setPartition(JOURNAL, [...sessionIds]);
    isModified = false;
  }

  /** Stores the listed summaries, then drops them from the journal. */
  async function compactJournal() {
    const summaries = [...sessionIds].map(catalog.queries.getSummary);
    for (const shard of new Set([...sessionIds].map(getSummaryShard))) {
      const unchanged = (partitions.getPartition(shard) ?? []).filter(
        ({ id }) => !sessionIds.has(id),
      );
      const changed = summaries.filter(({ id }) => getSummaryShard(id) === shard);
      // Stored in order, so that sorting all sessions only has to merge the shards.
      partitions.setPartition(shard, [...unchanged, ...changed].sort(compareSummaries));
    }
    stageJournal();
    await partitions.writePartitions();
    for (const summary of summaries) {
      if (catalog.queries.getSummary(summary.id) === summary) sessionIds.delete(summary.id);
    }
    isModified = true;
  }

  return { addVisit, stageJournal, compactJournal, listVisitIds: () => [...sessionIds] };
}
