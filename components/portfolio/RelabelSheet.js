import { useState } from 'react';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { ANGLES, PHASES } from '../../domain/photos.js';
import { useAction } from '../../hooks/useAction.js';
import Button from '../ui/Button.js';
import CheckRow from '../ui/CheckRow.js';
import ChoiceGroup, { listOptions } from '../ui/ChoiceGroup.js';
import Sheet from '../ui/Sheet.js';
import Text from '../ui/Text.js';

export default function RelabelSheet({ photo, onClose }) {
  const { photoEditor } = useWorkspace();
  const [slot, setSlot] = useState(photo);
  const [saveLabel] = useAction(() => {
    onClose();
    return photoEditor.relabelPhoto(photo, slot);
  });

  return (
    <Sheet
      title="Relabel photo"
      footer={<Button label="Save" onPress={saveLabel} />}
      onClose={onClose}
    >
      <ChoiceGroup
        label="Phase"
        options={listOptions(PHASES)}
        value={slot.phase}
        onChange={(phase) => setSlot({ ...slot, phase })}
      />
      <ChoiceGroup
        label="Angle"
        options={listOptions(ANGLES)}
        value={slot.angle}
        onChange={(angle) => setSlot({ ...slot, angle })}
      />
      <CheckRow
        label="Close-up"
        isChecked={slot.isExtra}
        onChange={(isExtra) => setSlot({ ...slot, isExtra })}
      />
      <Text variant="caption">If another photo already has this label, the two trade places.</Text>
    </Sheet>
  );
}
