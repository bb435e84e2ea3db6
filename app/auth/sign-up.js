import { router } from 'expo-router';
import AuthScreen from '../../components/account/AuthScreen.js';
import Button from '../../components/ui/Button.js';
import FormField, { EmailField, PasswordField } from '../../components/ui/FormField.js';
import { useAccount } from '../../contexts/AccountContext.js';
import { signUpSchema } from '../../domain/accountSchemas.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export default function SignUpRoute() {
  const { signUp } = useAccount();
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: signUp,
  });

  return (
    <AuthScreen
      title="Welcome"
      subtitle="For estheticians, students and instructors"
      form={form}
      submitLabel="Create account"
      links={
        <Button
          label="I already have an account"
          variant="plain"
          onPress={() => router.replace('/auth/sign-in')}
        />
      }
    >
      <FormField
        form={form}
        name="displayName"
        label="Your name"
        hint="Shown on your clients’ reports"
        autoCapitalize="words"
        autoComplete="name"
        nextName="email"
      />
      <EmailField form={form} autoComplete="username" nextName="password" />
      <PasswordField form={form} isNew />
    </AuthScreen>
  );
}
