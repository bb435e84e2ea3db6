import { router } from 'expo-router';
import { useNavigation } from 'expo-router/react-navigation';
import { useDevice } from '../../contexts/DeviceContext.js';
import { useDialog } from '../../contexts/DialogContext.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { formatLongDate } from '../../domain/dates.js';
import { isCompleted } from '../../domain/session.js';
import { useAction } from '../../hooks/useAction.js';
import Button from '../ui/Button.js';

export default function NewSessionButton({ clientId }) {
  const device = useDevice();
  const navigation = useNavigation();
  const { store, records } = useWorkspace();
  const showDialog = useDialog();

  async function createSession() {
    const sessionId = device.createId();
    await records.createSession(sessionId, clientId);
    router.navigate(`/session/${sessionId}`);
  }

  async function offerDraft(draft) {
    const answer = await showDialog({
      title: 'Continue the open draft?',
      message: `This client has an unfinished session from ${formatLongDate(draft.sessionDate)}.`,
      confirmLabel: 'Resume draft',
      alternativeLabel: 'Start another',
    });
    if (answer === 'confirm') router.navigate(`/session/${draft.id}`);
    if (answer === 'alternative') await createSession();
  }

  const [startSession] = useAction(async () => {
    // The second press of a double tap can arrive while this screen slides away.
    if (!navigation.isFocused()) return;
    const draft = store.listClientSessions(clientId).find((summary) => !isCompleted(summary));
    await (draft ? offerDraft(draft) : createSession());
  });

  return <Button label="New session" icon="add" onPress={startSession} />;
}
