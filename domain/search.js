import { isCompleted } from './session.js';
import { normalizeText } from './text.js';

// Records are immutable, so a cached text stays valid for the life of its record.
const searchTexts = new WeakMap();

function getSearchText(record) {
  if (!searchTexts.has(record)) {
    searchTexts.set(record, normalizeText(`${record.name} ${record.brand ?? ''}`));
  }
  return searchTexts.get(record);
}

/** Returns the clients or products that contain every word of `query`, in any order. */
export function searchRecords(records, query) {
  const normalizedQuery = normalizeText(query);
  if (!normalizedQuery) return records;
  const words = normalizedQuery.split(' ');
  return records.filter((record) => {
    const text = getSearchText(record);
    return words.every((word) => text.includes(word));
  });
}

export function findClientByName(clients, name, excludedId) {
  const normalizedName = normalizeText(name);
  if (!normalizedName) return undefined;
  return clients.find(
    (client) => client.id !== excludedId && getSearchText(client) === normalizedName,
  );
}

export const SESSION_FILTERS = {
  all: { label: 'All', isMatch: () => true },
  drafts: { label: 'Drafts', isMatch: (summary) => !isCompleted(summary) },
  completed: { label: 'Completed', isMatch: isCompleted },
  unsent: {
    label: 'Report not sent',
    isMatch: (summary) => isCompleted(summary) && !summary.isReportSent,
  },
  practice: { label: 'Practice', isMatch: (_summary, client) => client.isPractice },
};

/** Returns the summaries that belong to one of `clients` and pass `SESSION_FILTERS[filter]`. */
export function filterSessions(summaries, clients, filter) {
  const clientsById = new Map(clients.map((client) => [client.id, client]));
  return summaries.filter((summary) => {
    const client = clientsById.get(summary.clientId);
    return client && SESSION_FILTERS[filter].isMatch(summary, client);
  });
}
