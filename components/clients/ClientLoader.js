import { useLocalSearchParams } from 'expo-router';
import { useClient } from '../../hooks/useStoreValue.js';
import { useHistory } from '../../hooks/useVisits.js';
import PlaceholderScreen from '../ui/PlaceholderScreen.js';

/** Loads the route's client, then renders `children({client, history})`. */
export default function ClientLoader({ children }) {
  const { clientId } = useLocalSearchParams();
  const client = useClient(clientId);
  const history = useHistory(clientId);
  if (!client || !history)
    return <PlaceholderScreen subject="Client" isLoading={Boolean(client)} />;
  return children({ client, history });
}
