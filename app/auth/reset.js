import { router } from 'expo-router';
import { useState } from 'react';
import AuthScreen from '../../components/account/AuthScreen.js';
import Button from '../../components/ui/Button.js';
import FormField, { EmailField, PasswordField } from '../../components/ui/FormField.js';
import { useAccount } from '../../contexts/AccountContext.js';
import { resetConfirmationSchema, resetRequestSchema } from '../../domain/accountSchemas.js';
import { RESET_CODE_LIFETIME_MINUTES } from '../../domain/limits.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

function SignInLink() {
  return (
    <Button
      label="Back to sign-in"
      variant="plain"
      onPress={() => router.replace('/auth/sign-in')}
    />
  );
}

function RequestCodeForm({ email, onRequested }) {
  const { requestReset } = useAccount();
  const form = useSchemaForm({
    schema: resetRequestSchema,
    defaultValues: { email },
    onSubmit: async (values) => {
      await requestReset(values);
      onRequested(values.email);
    },
  });
  return (
    <AuthScreen
      title="Reset your password"
      subtitle="We’ll email you a code."
      form={form}
      submitLabel="Send code"
      links={<SignInLink />}
    >
      <EmailField form={form} autoComplete="username" />
    </AuthScreen>
  );
}

function ConfirmCodeForm({ email, onRestart }) {
  const { confirmReset } = useAccount();
  const form = useSchemaForm({
    schema: resetConfirmationSchema,
    defaultValues: { email, code: '', password: '' },
    onSubmit: confirmReset,
  });
  return (
    <AuthScreen
      title="Check your email"
      subtitle={`If ${email} has an account, a code is on its way. It works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`}
      form={form}
      submitLabel="Set new password"
      links={
        <>
          <Button label="Get a new code" variant="plain" onPress={onRestart} />
          <SignInLink />
        </>
      }
    >
      <FormField
        form={form}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        nextName="password"
      />
      <PasswordField form={form} label="New password" isNew />
    </AuthScreen>
  );
}

export default function ResetRoute() {
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });
  return isCodeSent ? (
    <ConfirmCodeForm email={email} onRestart={() => setProgress({ email, isCodeSent: false })} />
  ) : (
    <RequestCodeForm
      email={email}
      onRequested={(sentTo) => setProgress({ email: sentTo, isCodeSent: true })}
    />
  );
}
