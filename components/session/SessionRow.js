import { router } from 'expo-router';
import { formatDate } from '../../domain/dates.js';
import { useClient } from '../../hooks/useStoreValue.js';
import { PracticeBadge } from '../ui/Badge.js';
import CardButton from '../ui/CardButton.js';
import Identity from '../ui/Identity.js';
import SessionBadge from './SessionBadge.js';

export default function SessionRow({ summary }) {
  const client = useClient(summary.clientId);
  // A covered list keeps its rows until it is shown again.
  if (!client) return null;
  return (
    <CardButton onPress={() => router.navigate(`/session/${summary.id}`)}>
      <Identity name={client.name} detail={formatDate(summary.sessionDate)}>
        <SessionBadge status={summary.status} isReportSent={summary.isReportSent} />
        {client.isPractice && <PracticeBadge />}
      </Identity>
    </CardButton>
  );
}
