import { useState } from 'react';
import SignInBanner from '../../../components/sync/SignInBanner.js';
import Banner from '../../../components/ui/Banner.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import ChoiceGroup from '../../../components/ui/ChoiceGroup.js';
import Screen, { ScrollBody } from '../../../components/ui/Screen.js';
import Text from '../../../components/ui/Text.js';
import { useDialog } from '../../../contexts/DialogContext.js';
import { useIsOnline, useWorkspace } from '../../../contexts/WorkspaceContext.js';
import { formatCount } from '../../../domain/text.js';
import { useAction } from '../../../hooks/useAction.js';

const FORMAT_OPTIONS = [
  {
    value: 'json',
    label: 'Records only',
    description: 'Clients, sessions, plans and products in one JSON file',
  },
  {
    value: 'zip',
    label: 'Records and photos',
    description: 'A ZIP file with photos named by client, date and angle',
  },
];

export default function ExportRoute() {
  const { store, sync, sharing } = useWorkspace();
  const isOnline = useIsOnline();
  const showDialog = useDialog();
  const [format, setFormat] = useState('json');
  const [progress, setProgress] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  const confirmPartialExport = (unsentCount) =>
    showDialog({
      title: 'Some work is still waiting',
      message: `The export will lack ${formatCount(unsentCount, 'change')} that this phone has not been able to send.`,
      confirmLabel: 'Export anyway',
    });

  const [exportData, isExporting] = useAction(async () => {
    setErrorMessage(null);
    setProgress('Syncing first');
    await sync.syncAll();
    if (store.countUnsent() > 0 && !(await confirmPartialExport(store.countUnsent()))) return;
    await sharing.shareExport(format, (byteCount) =>
      setProgress(`${(byteCount / 1e6).toFixed(1)} MB downloaded`),
    );
  }, setErrorMessage);

  const footer = (
    <>
      <Banner tone="danger" message={errorMessage} />
      {!isOnline && <Banner tone="warning" message="Exporting needs a connection." />}
      {isExporting && <Banner icon="download-outline" message={progress} />}
      <Button label="Export" isDisabled={!isOnline} isBusy={isExporting} onPress={exportData} />
    </>
  );

  return (
    <Screen title="Export all data" footer={footer}>
      <ScrollBody>
        <SignInBanner />
        <Card title="What to include" icon="download-outline">
          <ChoiceGroup
            label="What to include"
            options={FORMAT_OPTIONS}
            value={format}
            isDisabled={isExporting}
            onChange={setFormat}
          />
          <Text variant="caption">
            The file is not encrypted and includes private notes and health answers, so keep it
            somewhere safe.
          </Text>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
