import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '../contexts/WorkspaceContext.js';
import { hasConsent } from '../domain/consent.js';
import { buildHistory } from '../domain/progress.js';
import { findPreviousSession } from '../domain/session.js';
import { useClient, useFocusedStoreValue, useStoreValue } from './useStoreValue.js';

export function useRetainedVisits(sessionIds) {
  const { store } = useWorkspace();
  const [loadError, setLoadError] = useState(null);
  useEffect(() => {
    const releaseVisits = store.retainVisits(sessionIds);
    store.loadVisits(sessionIds).catch(setLoadError);
    return releaseVisits;
  }, [store, sessionIds]);
  if (loadError) throw loadError;
}

/** Returns the visit, undefined while it loads, or null if there is none. */
export function useVisit(sessionId) {
  useRetainedVisits(useMemo(() => (sessionId ? [sessionId] : []), [sessionId]));
  return useStoreValue((store) => (sessionId ? store.getVisit(sessionId) : null));
}

export function usePreviousVisit(sessionId) {
  const previousId = useStoreValue((store) => {
    const summary = store.getSummary(sessionId);
    return findPreviousSession(store.listClientSessions(summary?.clientId), summary)?.id;
  });
  return useVisit(previousId);
}

/** Returns the client's history, or undefined while it loads. Without consent it has no photos. */
export function useHistory(clientId) {
  const sessionIds = useFocusedStoreValue(
    useShallow((store) => store.listClientSessions(clientId).map(({ id }) => id)),
  );
  useRetainedVisits(sessionIds);
  const visits = useFocusedStoreValue(useShallow((store) => sessionIds.map(store.getVisit)));
  const client = useClient(clientId);
  const isConsentGiven = client !== null && hasConsent(client);

  if (visits.includes(undefined)) return undefined;
  return buildHistory(
    visits.filter(Boolean).map((visit) => (isConsentGiven ? visit : { ...visit, photos: [] })),
  );
}
