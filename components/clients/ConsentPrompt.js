import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { changeConsent, CONSENT_REQUIRED_MESSAGE } from '../../domain/consent.js';
import { formatCount } from '../../domain/text.js';
import { useAction } from '../../hooks/useAction.js';
import { useClientDeletion } from '../../hooks/useClientDeletion.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';

/** Takes the place of photos while the client's consent is not in force. */
export default function ConsentPrompt({ client }) {
  const { records } = useWorkspace();
  const { photoCount, deletePhotos } = useClientDeletion(client.id);
  const [recordConsent] = useAction(() =>
    records.saveClient(client.id, changeConsent(client, true)),
  );
  const message =
    photoCount > 0
      ? `Consent was withdrawn, which hides ${formatCount(photoCount, 'photo')}. Record it again only if ${client.name} agrees.`
      : `Ask ${client.name} whether you may take and store photos of their face.`;

  return (
    <EmptyState icon="hand-left-outline" title={CONSENT_REQUIRED_MESSAGE} message={message}>
      <Button label="Record consent" variant="secondary" onPress={recordConsent} />
      {photoCount > 0 && (
        <Button label="Delete hidden photos" variant="plainDestructive" onPress={deletePhotos} />
      )}
    </EmptyState>
  );
}
