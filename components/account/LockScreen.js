import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useAccount } from '../../contexts/AccountContext.js';
import { passwordCheckSchema } from '../../domain/accountSchemas.js';
import { useAction } from '../../hooks/useAction.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useProfile } from '../../hooks/useStoreValue.js';
import Button from '../ui/Button.js';
import { PasswordField } from '../ui/FormField.js';
import AuthScreen from './AuthScreen.js';

export default function LockScreen() {
  const { lock, signOut } = useAccount();
  const profile = useProfile();
  const [notice, setNotice] = useState(null);
  const form = useSchemaForm({
    schema: passwordCheckSchema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => lock.unlockWithPassword(password),
  });
  // Whoever presses this has not proved to be the owner, so it erases nothing.
  const [switchAccount] = useAction(() => signOut({ shouldKeepData: true }), setNotice);
  const [promptBiometrics] = useAction(async () => {
    if (!(await lock.unlockWithBiometrics())) {
      setNotice('Not recognized. Enter your password instead.');
    }
  }, setNotice);

  const promptOnce = useEffectEvent(() => promptBiometrics());
  useEffect(() => {
    Keyboard.dismiss();
    promptOnce();
  }, []);

  useEffect(() => {
    // Android's Back button would otherwise navigate the hidden screens.
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  return (
    <AuthScreen
      title="Skinloupe is locked"
      subtitle={profile.email}
      notice={notice}
      form={form}
      submitLabel="Unlock"
      links={
        <>
          <Button
            label="Use biometrics"
            icon="finger-print"
            variant="secondary"
            onPress={promptBiometrics}
          />
          <Button label="Use another account" variant="plain" onPress={switchAccount} />
        </>
      }
    >
      <PasswordField form={form} />
    </AuthScreen>
  );
}
