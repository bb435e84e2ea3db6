import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { createProductLine, PRODUCT_CATEGORIES, USAGE_SHORTCUTS } from '../../domain/products.js';
import { productLineSchema } from '../../domain/recordSchemas.js';
import { searchRecords } from '../../domain/search.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import Button from '../ui/Button.js';
import { ChipGroup } from '../ui/Chip.js';
import FormField from '../ui/FormField.js';
import FormSheet from '../ui/FormSheet.js';
import ListRow from '../ui/ListRow.js';
import Text from '../ui/Text.js';

const USAGE_OPTIONS = USAGE_SHORTCUTS.map((usage) => ({ value: usage, label: usage }));

export default function ProductLineSheet({ line, libraryProducts, onSave, onRemove, onClose }) {
  const form = useSchemaForm({
    schema: productLineSchema,
    defaultValues: { ...line, brand: line.brand ?? '' },
    onSubmit: (values) => onSave(values),
  });
  const [name, usage] = useWatch({ control: form.control, name: ['name', 'usage'] });
  const matches = searchRecords(libraryProducts, name === line.name ? '' : name);
  const chosenUsage = usage === line.usage ? undefined : usage;

  return (
    <FormSheet
      title={PRODUCT_CATEGORIES[line.category].label}
      form={form}
      extraAction={
        onRemove && (
          <Button label="Remove from plan" variant="plainDestructive" onPress={onRemove} />
        )
      }
      onClose={onClose}
    >
      <FormField form={form} name="name" label="Product name" nextName="brand" />
      <FormField form={form} name="brand" label="Brand" placeholder="Optional" nextName="usage" />
      <View>
        <FormField form={form} name="usage" label="Usage" />
        <ChipGroup
          wraps
          label="Shortcuts"
          options={USAGE_OPTIONS}
          value={usage}
          onChange={(value) => form.setValue('usage', value, { shouldDirty: true })}
        />
      </View>
      {matches.length > 0 && (
        <View>
          <Text variant="overline">Or from your library</Text>
          {matches.map((product) => (
            <ListRow
              key={product.id}
              title={product.name}
              subtitle={product.brand}
              onPress={() => onSave(createProductLine({ ...product, usage: chosenUsage }))}
            />
          ))}
        </View>
      )}
    </FormSheet>
  );
}
