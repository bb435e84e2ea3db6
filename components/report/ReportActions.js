import { useState } from 'react';
import { useSyncState, useWorkspace } from '../../contexts/WorkspaceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { usePdfAction } from '../../hooks/usePdfAction.js';
import SignInBanner from '../sync/SignInBanner.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import { Row } from '../ui/Layout.js';
import ClientEmailSheet from './ClientEmailSheet.js';

function SendStatus({ send, report, retryButton }) {
  const { reportSender } = useWorkspace();
  if (send.status === 'sending') return <Banner message={`Still sending to ${send.toEmail}`} />;
  if (send.status === 'failed') {
    return (
      <Banner tone="danger" title="Sending failed" message={send.error}>
        {retryButton}
      </Banner>
    );
  }
  if (reportSender.isOutdated(send, report)) {
    return (
      <Banner tone="info" message="The plan or photos have changed since this report was sent." />
    );
  }
  return <Banner tone="success" title="Sent" message={`To ${send.toEmail}`} />;
}

export default function ReportActions({ client, visit, report }) {
  const { documents, sharing, reportSender } = useWorkspace();
  const { isOnline, needsSignIn } = useSyncState();
  const [openSheet, setOpenSheet] = useState(null);
  // A failure before the request leaves no ReportSend.
  const [localError, setLocalError] = useState(null);
  const [shareReport, isSharing] = usePdfAction(
    () => documents.printReport(report),
    sharing.shareBytes,
  );
  const lastSend = visit.sends.at(-1);
  const status = localError ? { status: 'failed', error: localError } : lastSend;
  const canEmail = isOnline && !needsSignIn && client.email !== null;

  const [sendReport, isSending] = useAction(async (toEmail) => {
    setLocalError(null);
    const isRetry = lastSend?.status === 'failed' && lastSend.toEmail === toEmail;
    await reportSender.sendReport({
      sessionId: visit.session.id,
      toEmail,
      sendId: isRetry ? lastSend.id : undefined,
    });
  }, setLocalError);

  // An address that the user has not confirmed yet goes through the sheet.
  const retrySend = () =>
    lastSend?.toEmail === client.email ? sendReport(client.email) : setOpenSheet('send');
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      {status && !isSending && (
        <SendStatus
          send={status}
          report={report}
          retryButton={canEmail && <Button label="Retry" variant="secondary" onPress={retrySend} />}
        />
      )}
      {client.email === null && (
        <Banner message="This client has no email address yet.">
          <Button label="Add address" variant="secondary" onPress={() => setOpenSheet('add')} />
        </Banner>
      )}
      {isOnline && <SignInBanner />}
      {!isOnline && client.email !== null && (
        <Banner icon="cloud-offline-outline" message="No connection, so emailing has to wait." />
      )}
      <Row wraps gap="sm">
        <Button
          fills
          label="Share/Save"
          variant="secondary"
          isBusy={isSharing}
          onPress={shareReport}
        />
        <Button
          fills
          label={isSending ? 'Sending' : 'Email to client'}
          isDisabled={!canEmail}
          isBusy={isSending}
          onPress={() => setOpenSheet('send')}
        />
      </Row>
      {openSheet === 'add' && (
        <ClientEmailSheet client={client} title="Add address" onClose={closeSheet} />
      )}
      {openSheet === 'send' && (
        <ClientEmailSheet
          client={client}
          title="Send to this address?"
          submitLabel="Send"
          onSaved={sendReport}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
