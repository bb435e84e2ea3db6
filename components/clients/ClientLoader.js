import { useLocalSearchParams } from 'expo-router';
import { useClient } from '../../hooks/useStoreValue.js';
import { useHistory } from '../../hooks/useVisits.js';
import PlaceholderScreen from '../ui/PlaceholderScreen.js';

/**
 * Renders `children({client, history})` for the route's client. Unless `waitsForHistory` is set,
 * `history` is undefined at first.
 */
export default function ClientLoader({ waitsForHistory = false, children }) {
  const { clientId } = useLocalSearchParams();
  const client = useClient(clientId);
  const history = useHistory(clientId);
  if (!client) return <PlaceholderScreen subject="Client" />;
  if (waitsForHistory && !history) return <PlaceholderScreen subject="Client" isLoading />;
  return children({ client, history });
}
