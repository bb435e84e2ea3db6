import { useLocalSearchParams } from 'expo-router';
import { useClient } from '../../hooks/useStoreValue.js';
import { usePreviousVisit, useVisit } from '../../hooks/useVisits.js';
import PlaceholderScreen from '../ui/PlaceholderScreen.js';

/** Loads the route's session, then renders `children({client, visit, previousVisit})`. */
export default function VisitLoader({ children }) {
  const { sessionId } = useLocalSearchParams();
  const visit = useVisit(sessionId);
  const previousVisit = usePreviousVisit(sessionId);
  const client = useClient(visit?.session.clientId);
  const isLoading = visit === undefined || previousVisit === undefined;
  if (isLoading || !client) return <PlaceholderScreen subject="Session" isLoading={isLoading} />;
  return children({ client, visit, previousVisit });
}
