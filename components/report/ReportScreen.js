import { router } from 'expo-router';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { formatDateTime } from '../../domain/dates.js';
import { buildReport } from '../../domain/report.js';
import { STEP } from '../../domain/session.js';
import { usePdfAction } from '../../hooks/usePdfAction.js';
import { useSessionEditor } from '../../hooks/useSessionEditor.js';
import { useProfile } from '../../hooks/useStoreValue.js';
import Button from '../ui/Button.js';
import { Row } from '../ui/Layout.js';
import ListRow, { RowGroup } from '../ui/ListRow.js';
import Screen, { ScrollBody } from '../ui/Screen.js';
import ReportActions from './ReportActions.js';
import ReportPreview from './ReportPreview.js';

const SEND_APPEARANCES = {
  sent: { verb: 'Emailed', icon: 'checkmark', tone: 'success' },
  sending: { verb: 'Started', icon: 'time-outline', tone: 'neutral' },
  failed: { verb: 'Not confirmed', icon: 'warning-outline', tone: 'danger' },
};

function PastSends({ sends }) {
  return (
    <RowGroup title="Past emails">
      {[...sends].reverse().map(({ id, toEmail, status, updatedAt }) => {
        const { verb, icon, tone } = SEND_APPEARANCES[status];
        return (
          <ListRow
            key={id}
            icon={icon}
            tone={tone}
            title={toEmail}
            subtitle={`${verb} · ${formatDateTime(updatedAt)}`}
          />
        );
      })}
    </RowGroup>
  );
}

export default function ReportScreen({ client, visit, previousVisit }) {
  const { documents, sharing } = useWorkspace();
  const editor = useSessionEditor(visit.session.id);
  const report = buildReport({
    profile: useProfile(),
    client,
    visit,
    previousSession: previousVisit?.session,
  });
  const [openPdf, isOpening] = usePdfAction(() => documents.printReport(report), sharing.openPdf);

  function editPlan() {
    editor.goToStep(STEP.plan);
    router.navigate(`/session/${visit.session.id}`);
  }

  return (
    <Screen title="Report" footer={<ReportActions client={client} visit={visit} report={report} />}>
      <ScrollBody>
        <Row wraps gap="sm">
          <Button
            fills
            label="Open PDF"
            icon="document-outline"
            variant="secondary"
            isBusy={isOpening}
            onPress={openPdf}
          />
          <Button
            fills
            label="Edit plan"
            icon="create-outline"
            variant="secondary"
            onPress={editPlan}
          />
        </Row>
        <ReportPreview report={report} />
        {visit.sends.length > 0 && <PastSends sends={visit.sends} />}
      </ScrollBody>
    </Screen>
  );
}
