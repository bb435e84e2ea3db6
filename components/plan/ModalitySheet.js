import { View } from 'react-native';
import { nameFormSchema } from '../../domain/formSchemas.js';
import { explainModality, MODALITIES, parseModality } from '../../domain/modalities.js';
import { findModalityExclusion } from '../../domain/ruleMatching.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import FormField from '../ui/FormField.js';
import Icon from '../ui/Icon.js';
import IconButton from '../ui/IconButton.js';
import ListRow from '../ui/ListRow.js';
import Sheet from '../ui/Sheet.js';
import Reason from './Reason.js';

export default function ModalitySheet({ plan, rules, onAdd, onClose }) {
  const form = useSchemaForm({
    schema: nameFormSchema,
    defaultValues: { name: '' },
    onSubmit: ({ name }) => onAdd(parseModality(name)),
  });
  const availableModalities = Object.keys(MODALITIES).filter(
    (modality) => !plan.modalities.includes(modality),
  );

  return (
    <Sheet title="Add modality" hasChanges={form.isDirty} onClose={onClose}>
      <FormField
        form={form}
        name="name"
        label="Your own"
        placeholder="Such as gua sha"
        trailing={<IconButton icon="add-circle-outline" label="Add" onPress={form.submit} />}
      />
      <View>
        {availableModalities.map((modality) => (
          <ListRow
            key={modality}
            title={MODALITIES[modality].label}
            subtitle={explainModality(modality)}
            accessory={<Icon name="add-circle-outline" size={24} />}
            onPress={() => onAdd(modality)}
          >
            <Reason exclusion={findModalityExclusion(rules, modality)} />
          </ListRow>
        ))}
      </View>
    </Sheet>
  );
}
