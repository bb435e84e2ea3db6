import { router } from 'expo-router';
import { useDialog } from '../contexts/DialogContext.js';
import { useToast } from '../contexts/ToastContext.js';
import { useWorkspace } from '../contexts/WorkspaceContext.js';
import { formatCount } from '../domain/text.js';
import { useAction } from './useAction.js';
import { useStoreValue } from './useStoreValue.js';

/** Actions that delete a client, or only their photos, after a confirmation with the counts. */
export function useClientDeletion(clientId, onBeforeLeave) {
  const { store, records, photoEditor } = useWorkspace();
  const showDialog = useDialog();
  const showToast = useToast();
  const photoCount = useStoreValue(() =>
    store.listClientSessions(clientId).reduce((total, summary) => total + summary.photoCount, 0),
  );
  const photos = formatCount(photoCount, 'photo');

  const [deleteClient] = useAction(async () => {
    const sessions = formatCount(store.listClientSessions(clientId).length, 'session');
    const isConfirmed = await showDialog({
      title: `Delete ${store.getClient(clientId).name}?`,
      message: `This also deletes ${sessions} and ${photos}, from this phone and the server. It can’t be undone.`,
      confirmLabel: 'Delete client',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onBeforeLeave?.();
    router.dismissAll();
    await records.deleteClient(clientId);
    showToast('Client deleted');
  });

  const [deletePhotos] = useAction(async () => {
    const isConfirmed = await showDialog({
      title: 'Delete this client’s photos?',
      message: `Without consent, ${photos} will stay out of the portfolio and of new reports. Deleting can’t be undone.`,
      confirmLabel: 'Delete photos',
      cancelLabel: 'Keep them hidden',
      isDestructive: true,
    });
    if (isConfirmed) await photoEditor.deleteClientPhotos(clientId);
  });

  return { photoCount, deleteClient, deletePhotos };
}
