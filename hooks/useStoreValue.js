import { useIsFocused } from 'expo-router/react-navigation';
import { useSyncExternalStore } from 'react';
import { useWorkspace } from '../contexts/WorkspaceContext.js';

const subscribeToNothing = () => () => {};

/** Returns `select(store)`, whose result must keep its identity while its content is unchanged. */
export function useStoreValue(select, isSubscribed = true) {
  const { store } = useWorkspace();
  const subscribe = isSubscribed ? store.state.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => select(store));
}

/** For long lists: a covered screen skips updates, and catches up when it is shown again. */
export const useFocusedStoreValue = (select) => useStoreValue(select, useIsFocused());

export const useProfile = () => useStoreValue((store) => store.getProfile());
export const useClient = (clientId) => useStoreValue((store) => store.getClient(clientId));
export const useProducts = () => useStoreValue((store) => store.listProducts());

export const useClientSessions = (clientId) =>
  useStoreValue((store) => store.listClientSessions(clientId));
