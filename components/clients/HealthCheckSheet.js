import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { formatDate } from '../../domain/dates.js';
import { healthFormSchema } from '../../domain/formSchemas.js';
import { describeHealthFlags, HEALTH_FLAGS } from '../../domain/health.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import CheckRow, { toggleItem } from '../ui/CheckRow.js';
import Fact from '../ui/Fact.js';
import FormField from '../ui/FormField.js';
import FormSheet from '../ui/FormSheet.js';
import Text from '../ui/Text.js';

export function HealthFacts({ client: { healthFlags, allergies, healthCheckedAt } }) {
  return (
    <>
      <Fact
        label={healthCheckedAt ? `As of ${formatDate(healthCheckedAt)}` : 'Answers'}
        value={describeHealthFlags(healthFlags)}
      />
      {allergies !== '' && <Fact label="Allergies" value={allergies} />}
    </>
  );
}

/** With `sessionId`, the answers are also recorded as confirmed in that session. */
export default function HealthCheckSheet({ client, sessionId, onClose }) {
  const { records } = useWorkspace();
  const form = useSchemaForm({
    schema: healthFormSchema,
    defaultValues: { healthFlags: client.healthFlags ?? [], allergies: client.allergies },
    onSubmit: async (answers) => {
      await records.saveHealthCheck(client.id, answers, sessionId);
      onClose();
    },
  });
  const { field } = useController({ control: form.control, name: 'healthFlags' });

  return (
    <FormSheet title="Health check" form={form} onClose={onClose}>
      <Text variant="caption">
        Check all that apply. The answers guide the plan and never appear on a report.
      </Text>
      <View>
        {Object.entries(HEALTH_FLAGS).map(([flag, definition]) => (
          <CheckRow
            key={flag}
            {...definition}
            isChecked={field.value.includes(flag)}
            onChange={() => field.onChange(toggleItem(field.value, flag))}
          />
        ))}
      </View>
      <FormField
        form={form}
        name="allergies"
        label="Allergies"
        placeholder="Such as aspirin, nuts or latex"
      />
    </FormSheet>
  );
}
