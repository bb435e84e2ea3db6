import { Stack } from 'expo-router';
import LockGate from '../../components/account/LockGate.js';
import SaveErrorBanner from '../../components/sync/SaveErrorBanner.js';
import DialogProvider from '../../components/ui/DialogProvider.js';
import ToastProvider from '../../components/ui/ToastProvider.js';
import { useAccountState } from '../../contexts/AccountContext.js';
import { WorkspaceProvider } from '../../contexts/WorkspaceContext.js';

// This boundary keeps the account, and any changes still in memory, through a rendering error.
export { default as ErrorBoundary } from '../../components/ui/ErrorScreen.js';

export const unstable_settings = { anchor: '(tabs)' };

/** Every route in this group needs a signed-in, unlocked account. */
export default function PrivateLayout() {
  const { workspace } = useAccountState();
  if (!workspace) return null;
  return (
    <WorkspaceProvider key={workspace.userId} workspace={workspace}>
      <LockGate>
        <ToastProvider>
          <DialogProvider>
            <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }} />
            <SaveErrorBanner />
          </DialogProvider>
        </ToastProvider>
      </LockGate>
    </WorkspaceProvider>
  );
}
