import Card from '../../../components/ui/Card.js';
import FormField from '../../../components/ui/FormField.js';
import FormScreen, { useScreenForm } from '../../../components/ui/FormScreen.js';
import Text from '../../../components/ui/Text.js';
import { useWorkspace } from '../../../contexts/WorkspaceContext.js';
import { profileFormSchema } from '../../../domain/formSchemas.js';
import { useProfile } from '../../../hooks/useStoreValue.js';

export default function ProfileRoute() {
  const { records } = useWorkspace();
  const { displayName, businessName } = useProfile();
  const form = useScreenForm({
    schema: profileFormSchema,
    defaultValues: { displayName, businessName: businessName ?? '' },
    onSave: (_values, changes) => records.saveProfile(changes),
  });

  return (
    <FormScreen title="Report header" form={form}>
      <Card>
        <FormField
          form={form}
          name="displayName"
          label="Practitioner name"
          autoCapitalize="words"
          nextName="businessName"
        />
        <FormField
          form={form}
          name="businessName"
          label="Business name"
          placeholder="Optional"
          autoCapitalize="words"
        />
        <Text variant="caption">These head every report and sign every email to a client.</Text>
      </Card>
    </FormScreen>
  );
}
