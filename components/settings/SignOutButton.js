import { useAccount } from '../../contexts/AccountContext.js';
import { useDialog } from '../../contexts/DialogContext.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { formatCount } from '../../domain/text.js';
import { useAction } from '../../hooks/useAction.js';
import Button from '../ui/Button.js';

function buildDialog(unsentCount) {
  if (unsentCount === 0) {
    return {
      title: 'Sign out?',
      message:
        'Everything has reached the server. Your clients’ data will be removed from this phone.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: 'Some work has not been sent',
    message: `This phone holds ${formatCount(unsentCount, 'change')} that the server does not. Kept changes stay encrypted here until you sign in again.`,
    confirmLabel: 'Discard and sign out',
    alternativeLabel: 'Keep and sign out',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

export default function SignOutButton() {
  const account = useAccount();
  const { store, sync } = useWorkspace();
  const showDialog = useDialog();

  const [signOut, isSigningOut] = useAction(async () => {
    // If this sync fails, the dialog reports what is left.
    if (store.countUnsent() > 0) await Promise.allSettled([sync.syncAll()]);
    const answer = await showDialog(buildDialog(store.countUnsent()));
    if (answer) await account.signOut({ shouldKeepData: answer === 'alternative' });
  });

  return (
    <Button
      label="Sign out"
      icon="log-out-outline"
      variant="secondary"
      isBusy={isSigningOut}
      onPress={signOut}
    />
  );
}
