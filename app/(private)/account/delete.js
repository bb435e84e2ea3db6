import { useState } from 'react';
import SignInBanner from '../../../components/sync/SignInBanner.js';
import Banner from '../../../components/ui/Banner.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import Screen, { ScrollBody } from '../../../components/ui/Screen.js';
import Text from '../../../components/ui/Text.js';
import TextField from '../../../components/ui/TextField.js';
import { useAccount } from '../../../contexts/AccountContext.js';
import { useIsOnline } from '../../../contexts/WorkspaceContext.js';
import { useAction } from '../../../hooks/useAction.js';

export default function DeleteAccountRoute() {
  const account = useAccount();
  const isOnline = useIsOnline();
  const [confirmation, setConfirmation] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const [deleteAccount, isDeleting] = useAction(account.deleteAccount, setErrorMessage);
  const isConfirmed = confirmation.trim().toUpperCase() === 'DELETE';

  const footer = (
    <>
      <Banner tone="danger" message={errorMessage} />
      {!isOnline && <Banner tone="warning" message="Deleting your account needs a connection." />}
      <Button
        label="Delete account"
        variant="destructive"
        isDisabled={!isConfirmed || !isOnline}
        isBusy={isDeleting}
        onPress={deleteAccount}
      />
    </>
  );

  return (
    <Screen title="Delete account" footer={footer}>
      <ScrollBody>
        <SignInBanner />
        <Card title="This can’t be undone" icon="warning-outline" tone="danger">
          <Text>
            Your account and every client, session, plan, product and photo are erased from the
            server and from this phone. Your other phones erase their copies when they next connect.
          </Text>
          <Text>To keep a copy, use Export all data first.</Text>
          <TextField
            label="Type DELETE to confirm"
            value={confirmation}
            onChangeText={setConfirmation}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
