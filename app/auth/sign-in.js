import { router } from 'expo-router';
import AuthScreen from '../../components/account/AuthScreen.js';
import Button from '../../components/ui/Button.js';
import { EmailField, PasswordField } from '../../components/ui/FormField.js';
import { useAccount, useAccountState } from '../../contexts/AccountContext.js';
import { signInSchema } from '../../domain/accountSchemas.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export default function SignInRoute() {
  const { signIn } = useAccount();
  const { notice } = useAccountState();
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn,
  });

  return (
    <AuthScreen
      title="Skinloupe"
      subtitle="Skin analysis, step by step"
      notice={notice}
      form={form}
      submitLabel="Sign in"
      links={
        <>
          <Button
            label="Create account"
            variant="secondary"
            onPress={() => router.replace('/auth/sign-up')}
          />
          <Button
            label="Forgot password?"
            variant="plain"
            onPress={() => router.replace('/auth/reset')}
          />
        </>
      }
    >
      <EmailField form={form} autoComplete="username" nextName="password" />
      <PasswordField form={form} />
    </AuthScreen>
  );
}
