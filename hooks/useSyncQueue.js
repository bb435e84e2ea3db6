import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '../contexts/WorkspaceContext.js';
import { formatDate } from '../domain/dates.js';
import { describeSlot } from '../domain/photos.js';
import { getPhotoKey } from '../services/store/entries.js';
import { NOTICES } from '../services/store/metadata.js';
import { formatKey, listQueue } from '../services/sync/queue.js';
import { useStoreValue } from './useStoreValue.js';
import { useRetainedVisits } from './useVisits.js';

const KIND_LABELS = {
  profile: 'Report header',
  clients: 'Client',
  products: 'Product',
  sessions: 'Session',
  plans: 'Plan',
  photos: 'Photo',
};

function describeEntry(store, { kind, record, sessionId }) {
  if (!record) return { title: `${KIND_LABELS[kind]} deletion` };
  const summary = store.getSummary(sessionId);
  const client = store.getClient(summary?.clientId);
  return {
    title: kind === 'photos' ? `Photo: ${describeSlot(record)}` : KIND_LABELS[kind],
    subtitle: client ? `${client.name} · ${formatDate(summary.sessionDate)}` : record.name,
  };
}

/** Returns the unsent `items`, failed ones first, and the `notices` awaiting dismissal. */
export function useSyncQueue() {
  const { store, sync } = useWorkspace();
  const sessionIds = useStoreValue(useShallow(() => store.listUnsentVisitIds()));
  useRetainedVisits(sessionIds);
  const isLoaded = (sessionId) => store.getVisit(sessionId) !== undefined;
  const entries = useStoreValue(useShallow(() => listQueue(store, sessionIds.filter(isLoaded))));
  const noticeIds = useStoreValue(() => store.getMetadata().notices);
  const retries = useStore(sync.retries);

  const items = entries.map((entry) => ({
    id: formatKey(entry),
    ...describeEntry(store, entry),
    isFailed: Boolean(entry.error),
    cause: entry.error ?? retries[formatKey(entry)]?.message,
  }));
  return {
    items: items.sort((left, right) => right.isFailed - left.isFailed),
    notices: noticeIds.map((id) => ({ id, message: NOTICES[id] })),
  };
}

/** Returns why the photo was refused or is being retried, or undefined. */
export function useUploadFailure(photo) {
  const { sync } = useWorkspace();
  const retry = useStore(sync.retries, (retries) => retries[formatKey(getPhotoKey(photo))]);
  return photo.error ?? (photo.uploadState === 'pending' ? retry?.message : undefined);
}
