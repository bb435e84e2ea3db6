import { useController, useWatch } from 'react-hook-form';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { changeConsent, hasConsent } from '../../domain/consent.js';
import { clientFormSchema } from '../../domain/formSchemas.js';
import { findClientByName } from '../../domain/search.js';
import { useClientDeletion } from '../../hooks/useClientDeletion.js';
import { useStoreValue } from '../../hooks/useStoreValue.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import CheckRow from '../ui/CheckRow.js';
import FormField, { EmailField } from '../ui/FormField.js';
import FormScreen, { useScreenForm } from '../ui/FormScreen.js';
import BirthYearField from './BirthYearField.js';

function getFormValues(client) {
  return {
    name: client.name ?? '',
    email: client.email ?? '',
    birthYear: String(client.birthYear ?? ''),
    notes: client.notes ?? '',
    isPractice: client.isPractice ?? false,
    isConsentGiven: hasConsent(client),
  };
}

function FormCheckRow({ form, name, ...props }) {
  const { field } = useController({ control: form.control, name });
  return <CheckRow isChecked={field.value} onChange={field.onChange} {...props} />;
}

function DuplicateNameWarning({ form, clientId }) {
  const name = useWatch({ control: form.control, name: 'name' });
  const duplicate = useStoreValue((store) => findClientByName(store.listClients(), name, clientId));
  if (!duplicate) return null;
  return (
    <Banner
      tone="warning"
      message={`You already have a client called ${duplicate.name}. You can still save this one.`}
    />
  );
}

/** Edits `client`, or without one creates a client with `clientId`. */
export default function ClientForm({ clientId, client }) {
  const { store, records } = useWorkspace();
  const form = useScreenForm({
    schema: clientFormSchema,
    defaultValues: getFormValues(client ?? {}),
    onSave: saveClient,
  });
  const deletion = useClientDeletion(clientId, form.releaseGuard);

  async function saveClient(values, changes) {
    const { isConsentGiven, ...fields } = client ? changes : values;
    const consentFields =
      isConsentGiven === undefined
        ? {}
        : changeConsent(store.getClient(clientId) ?? {}, isConsentGiven);
    await records.saveClient(clientId, { ...fields, ...consentFields });
    if (consentFields.consentWithdrawnAt && deletion.photoCount > 0) await deletion.deletePhotos();
  }

  return (
    <FormScreen title={client ? 'Edit client' : 'New client'} form={form}>
      <Card>
        <FormField
          form={form}
          name="name"
          label="Name"
          autoFocus={!client}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          nextName="email"
        />
        <DuplicateNameWarning form={form} clientId={clientId} />
        <EmailField form={form} placeholder="Optional, for reports" nextName="birthYear" />
        <BirthYearField form={form} nextName="notes" />
        <FormField
          form={form}
          name="notes"
          label="Notes"
          placeholder="Private, never on a report"
          multiline
        />
      </Card>
      <Card>
        <FormCheckRow
          form={form}
          name="isConsentGiven"
          label="Photo consent"
          description="The client agrees to photos being taken and stored"
        />
        <FormCheckRow
          form={form}
          name="isPractice"
          label="Practice client"
          description="A classmate or mannequin, marked on reports"
        />
      </Card>
      {client && (
        <Button
          label="Delete"
          icon="trash-outline"
          variant="plainDestructive"
          onPress={deletion.deleteClient}
        />
      )}
    </FormScreen>
  );
}
