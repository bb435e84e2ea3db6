import { useState } from 'react';
import { View } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../domain/limits.js';
import { describeModality, explainModality } from '../../domain/modalities.js';
import { setModalities } from '../../domain/planEditing.js';
import { findModalityExclusion } from '../../domain/ruleMatching.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import { toggleItem } from '../ui/CheckRow.js';
import IconButton from '../ui/IconButton.js';
import ListRow from '../ui/ListRow.js';
import TextField from '../ui/TextField.js';
import ModalitySheet from './ModalitySheet.js';
import Reason from './Reason.js';

export default function TreatmentCard({ plan, suggestion, rules, onChange }) {
  const [isAdding, setIsAdding] = useState(false);
  const toggleModality = (modality) =>
    onChange(setModalities(plan, toggleItem(plan.modalities, modality)));

  function addModality(modality) {
    if (!plan.modalities.includes(modality)) toggleModality(modality);
    setIsAdding(false);
  }

  return (
    <Card title="Today’s treatment" icon="leaf-outline">
      <TextField
        isLabelHidden
        label="Treatment"
        placeholder="Name the treatment"
        maxLength={MAX_TEXT_LENGTH}
        value={plan.treatment}
        onChangeText={(treatment) => onChange({ ...plan, treatment })}
      />
      <View role="group" aria-label="Modalities">
        {plan.modalities.map((modality) => {
          const { label } = describeModality(modality);
          const removeButton = (
            <IconButton
              icon="remove-circle-outline"
              label={`Remove ${label}`}
              onPress={() => toggleModality(modality)}
            />
          );
          return (
            <ListRow
              key={modality}
              title={label}
              subtitle={explainModality(modality)}
              accessory={removeButton}
            >
              <Reason
                exclusion={findModalityExclusion(rules, modality)}
                reason={suggestion.reasons.get(modality)}
              />
            </ListRow>
          );
        })}
      </View>
      <Button
        label="Add modality"
        icon="add"
        variant="secondary"
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <ModalitySheet
          plan={plan}
          rules={rules}
          onAdd={addModality}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Card>
  );
}
