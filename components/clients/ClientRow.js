import { router } from 'expo-router';
import { formatDate } from '../../domain/dates.js';
import { useStoreValue } from '../../hooks/useStoreValue.js';
import { PracticeBadge } from '../ui/Badge.js';
import CardButton from '../ui/CardButton.js';
import Identity from '../ui/Identity.js';

export default function ClientRow({ client }) {
  const lastDate = useStoreValue((store) => store.listClientSessions(client.id)[0]?.sessionDate);
  const detail = lastDate ? `Last session ${formatDate(lastDate)}` : 'No sessions yet';
  return (
    <CardButton onPress={() => router.navigate(`/clients/${client.id}`)}>
      <Identity name={client.name} detail={detail}>
        {client.isPractice && <PracticeBadge />}
      </Identity>
    </CardButton>
  );
}
