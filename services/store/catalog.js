import { compareNames } from '../../domain/text.js';
import { countUnsent, isUnsent } from './entries.js';
import { compareSummaries, hasUnsentWork } from './visits.js';

const NO_SESSIONS = [];

function setMembership(map, id, value, isMember) {
  if (isMember) map.set(id, value);
  else map.delete(id);
}

/**
 * In-memory indexes over the records and summaries that launch reads. An update costs the same in
 * any size of account, and a list keeps its identity until its content changes.
 */
export function createCatalog() {
  const recordsByKind = { profile: new Map(), clients: new Map(), products: new Map() };
  const summaries = new Map();
  const summariesByClient = new Map();
  const unsentEntries = new Map();
  const unsentSummaries = new Map();
  const sortedLists = {};

  function indexEntry(entry) {
    setMembership(recordsByKind[entry.kind], entry.id, entry.record, entry.record !== null);
    setMembership(unsentEntries, `${entry.kind}/${entry.id}`, entry, isUnsent(entry));
    sortedLists[entry.kind] = null;
  }

  const listClientSessions = (clientId) => summariesByClient.get(clientId) ?? NO_SESSIONS;

  function indexSummary(summary) {
    const clientId = summary.clientId ?? summaries.get(summary.id)?.clientId;
    if (clientId) {
      const sessions = listClientSessions(clientId).filter(({ id }) => id !== summary.id);
      if (summary.clientId) sessions.push(summary);
      summariesByClient.set(clientId, sessions.sort(compareSummaries));
    }
    summaries.set(summary.id, summary);
    setMembership(unsentSummaries, summary.id, summary, hasUnsentWork(summary));
    sortedLists.sessions = null;
  }

  function listByName(kind) {
    sortedLists[kind] ??= [...recordsByKind[kind].values()].sort((left, right) =>
      compareNames(left.name, right.name),
    );
    return sortedLists[kind];
  }

  function listSessions() {
    sortedLists.sessions ??= [...summaries.values()]
      .filter((summary) => summary.clientId)
      .sort(compareSummaries);
    return sortedLists.sessions;
  }

  function sumUnsent(field) {
    const counts = [countUnsent([...unsentEntries.values()]), ...unsentSummaries.values()];
    return counts.reduce((total, count) => total + count[field], 0);
  }

  return {
    indexEntry,
    indexSummary,
    queries: {
      getProfile: () => [...recordsByKind.profile.values()][0],
      getClient: (id) => recordsByKind.clients.get(id) ?? null,
      getSummary: (sessionId) => summaries.get(sessionId),
      listClients: () => listByName('clients'),
      listProducts: () => listByName('products'),
      listSessions,
      listClientSessions,
      listVisitIds: () => [...summaries.keys()],
      listUnsentVisitIds: () => [...unsentSummaries.keys()],
      listUnsentRootEntries: () => [...unsentEntries.values()],
      countWaiting: () => sumUnsent('waitingCount'),
      countFailed: () => sumUnsent('failedCount'),
      countUnsent: () => sumUnsent('waitingCount') + sumUnsent('failedCount'),
    },
  };
}
