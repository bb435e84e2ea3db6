import { useState } from 'react';
import { useController } from 'react-hook-form';
import { MIN_PASSWORD_LENGTH } from '../../domain/limits.js';
import IconButton from './IconButton.js';
import TextField from './TextField.js';

/** A text field of a `useSchemaForm` form. Return focuses `nextName`, or else submits. */
export default function FormField({ form, name, nextName, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange } = field;
  const returnKeyProps = {
    enterKeyHint: nextName ? 'next' : 'done',
    submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: () => (nextName ? form.setFocus(nextName) : form.submit()),
  };
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...(!props.multiline && returnKeyProps)}
      {...props}
    />
  );
}

export function EmailField(props) {
  return (
    <FormField
      name="email"
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ isNew = false, ...props }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField
      name="password"
      label="Password"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
