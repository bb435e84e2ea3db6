import { useAccount } from '../../contexts/AccountContext.js';
import { useDialog } from '../../contexts/DialogContext.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { formatCount } from '../../domain/text.js';
import { useAction } from '../../hooks/useAction.js';
import Button from '../ui/Button.js';

function buildDialog(unsentCount, needsSignIn) {
  if (unsentCount === 0 && !needsSignIn) {
    return {
      title: 'Sign out?',
      message:
        'Everything has reached the server. Your clients’ data will be removed from this phone.',
      confirmLabel: 'Sign out',
    };
  }
  // A restored server refuses old tokens, and may lack work that this phone counts as sent.
  const risk =
    unsentCount > 0
      ? `This phone holds ${formatCount(unsentCount, 'change')} that the server does not.`
      : 'Your sign-in has expired, so this phone can’t check that the server has everything.';
  return {
    title: 'Keep your work on this phone?',
    message: `${risk} Kept work stays encrypted here until you sign in again.`,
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
    await Promise.allSettled([sync.syncAll()]);
    const answer = await showDialog(
      buildDialog(store.countUnsent(), sync.state.getState().needsSignIn),
    );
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
