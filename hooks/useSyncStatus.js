import { useIsOnline, useSyncState } from '../contexts/WorkspaceContext.js';
import { useStoreValue } from './useStoreValue.js';

/** Returns the sync state as `{label, icon, tone}`. */
export function useSyncStatus() {
  const isOnline = useIsOnline();
  const hasError = useSyncState((state) => state.error !== null);
  const isFirstSync = useIsFirstSync();
  const waitingCount = useStoreValue((store) => store.countWaiting());
  const attentionCount = useStoreValue(
    (store) => store.countFailed() + store.getMetadata().notices.length,
  );

  if (attentionCount > 0) {
    const label = `${attentionCount} ${attentionCount === 1 ? 'needs' : 'need'} attention`;
    return { label, icon: 'warning-outline', tone: 'danger' };
  }
  if (!isOnline) {
    const label = waitingCount > 0 ? `Offline · ${waitingCount} waiting` : 'Offline';
    return { label, icon: 'cloud-offline-outline', tone: 'warning' };
  }
  if (waitingCount > 0) {
    return { label: `${waitingCount} waiting`, icon: 'time-outline', tone: 'neutral' };
  }
  if (hasError) return { label: 'Not syncing', icon: 'pause-outline', tone: 'warning' };
  if (isFirstSync) return { label: 'Syncing', icon: 'sync-outline', tone: 'neutral' };
  return { label: 'Up to date', icon: 'cloud-done-outline', tone: 'neutral' };
}

/** True while this phone is downloading the account for the first time. */
export function useIsFirstSync() {
  const hasError = useSyncState((state) => state.error !== null);
  const hasPulledAll = useStoreValue((store) => store.getMetadata().hasPulledAll);
  return !hasPulledAll && !hasError;
}
