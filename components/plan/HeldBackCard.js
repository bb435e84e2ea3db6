import { View } from 'react-native';
import { setModalities } from '../../domain/planEditing.js';
import { isSameProduct } from '../../domain/products.js';
import Card from '../ui/Card.js';
import Chip from '../ui/Chip.js';
import ListRow from '../ui/ListRow.js';

export default function HeldBackCard({ plan, suggestion, onChange }) {
  const items = suggestion.heldBack.filter(({ modality, product }) =>
    modality
      ? !plan.modalities.includes(modality)
      : !plan.products.some((line) => isSameProduct(line, product)),
  );

  function addItem({ modality, product }) {
    if (modality) onChange(setModalities(plan, [...plan.modalities, modality]));
    else onChange({ ...plan, products: [...plan.products, product] });
  }

  if (items.length === 0) return null;
  return (
    <Card title="Held back" icon="hand-left-outline" tone="warning">
      <View role="group" aria-label="Held back">
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            subtitle={item.reason}
            accessory={
              <Chip
                label="Add anyway"
                aria-label={`Add anyway: ${item.label}`}
                onPress={() => addItem(item)}
              />
            }
          />
        ))}
      </View>
    </Card>
  );
}
