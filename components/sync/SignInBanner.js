import { useState } from 'react';
import { useSyncState } from '../../contexts/WorkspaceContext.js';
import ReauthenticationSheet from '../account/ReauthenticationSheet.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';

/** Asks for the password after the token expired, without interrupting a session. */
export default function SignInBanner() {
  const needsSignIn = useSyncState((state) => state.needsSignIn);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!needsSignIn) return null;
  return (
    <Banner
      tone="warning"
      title="Your sign-in has expired"
      message="Everything is kept on this phone until you sign in again."
    >
      <Button label="Enter password" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ReauthenticationSheet onClose={() => setIsSheetOpen(false)} />}
    </Banner>
  );
}
