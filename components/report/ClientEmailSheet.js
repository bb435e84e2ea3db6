import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { emailFormSchema } from '../../domain/formSchemas.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { EmailField } from '../ui/FormField.js';
import FormSheet from '../ui/FormSheet.js';

/** Confirms or changes the client's address, saves it, and then calls `onSaved(email)`. */
export default function ClientEmailSheet({ client, title, submitLabel, onSaved, onClose }) {
  const { records } = useWorkspace();
  const form = useSchemaForm({
    schema: emailFormSchema,
    defaultValues: { email: client.email ?? '' },
    onSubmit: async ({ email }, changes) => {
      await records.saveClient(client.id, changes);
      onClose();
      onSaved?.(email);
    },
  });
  return (
    <FormSheet title={title} form={form} submitLabel={submitLabel} onClose={onClose}>
      <EmailField
        form={form}
        autoFocus={!client.email}
        hint={`Saved as the address of ${client.name}`}
      />
    </FormSheet>
  );
}
