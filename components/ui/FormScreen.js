import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import Banner from './Banner.js';
import Button from './Button.js';
import { navigateBack } from './Header.js';
import Screen, { ScrollBody } from './Screen.js';

/** A form that closes its screen after `onSave`, and asks before discarding changes. */
export function useScreenForm({ onSave, ...options }) {
  const form = useSchemaForm({ ...options, onSubmit: saveAndClose });
  const releaseGuard = useDiscardGuard(form.isDirty);

  async function saveAndClose(values, changes) {
    await onSave(values, changes);
    releaseGuard();
    navigateBack();
  }

  return { ...form, releaseGuard };
}

/** A screen around a `useScreenForm` form. */
export default function FormScreen({ title, form, children }) {
  const footer = (
    <>
      <Banner tone="danger" message={form.submitError} />
      <Button label="Save" isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
