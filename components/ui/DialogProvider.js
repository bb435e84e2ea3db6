import { useRef, useState } from 'react';
import { DialogContext } from '../../contexts/DialogContext.js';
import Button from './Button.js';
import Sheet from './Sheet.js';
import Text from './Text.js';

function ConfirmDialog({ dialog, onAnswer }) {
  const { title, message, confirmLabel, alternativeLabel, cancelLabel = 'Cancel' } = dialog;
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={dialog.isDestructive ? 'destructive' : 'primary'}
        onPress={() => onAnswer('confirm')}
      />
      {alternativeLabel && (
        <Button
          label={alternativeLabel}
          variant="secondary"
          onPress={() => onAnswer('alternative')}
        />
      )}
      <Button label={cancelLabel} variant="plain" onPress={() => onAnswer(null)} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={() => onAnswer(null)}>
      <Text>{message}</Text>
    </Sheet>
  );
}

export default function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const resolveRef = useRef(null);

  /** A dialog that a newer one replaces counts as cancelled. */
  function showDialog(options) {
    resolveRef.current?.(null);
    setDialog(options);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }

  function handleAnswer(answer) {
    setDialog(null);
    resolveRef.current(answer);
  }

  return (
    <DialogContext value={showDialog}>
      {children}
      {dialog && <ConfirmDialog key={dialog.title} dialog={dialog} onAnswer={handleAnswer} />}
    </DialogContext>
  );
}
