import { useAccount } from '../../contexts/AccountContext.js';
import { passwordCheckSchema } from '../../domain/accountSchemas.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useProfile } from '../../hooks/useStoreValue.js';
import { PasswordField } from '../ui/FormField.js';
import FormSheet from '../ui/FormSheet.js';
import Text from '../ui/Text.js';

export default function ReauthenticationSheet({ onClose }) {
  const { signIn } = useAccount();
  const { email } = useProfile();
  const form = useSchemaForm({
    schema: passwordCheckSchema,
    defaultValues: { password: '' },
    onSubmit: async ({ password }) => {
      await signIn({ email, password });
      onClose();
    },
  });

  return (
    <FormSheet title="Sign in again" form={form} submitLabel="Sign in" onClose={onClose}>
      <Text>Enter the password for {email} to keep syncing. Your work is safe on this phone.</Text>
      <PasswordField form={form} />
    </FormSheet>
  );
}
