import Banner from './Banner.js';
import Button from './Button.js';
import Sheet from './Sheet.js';

/** A sheet around a `useSchemaForm` form. */
export default function FormSheet({ form, submitLabel = 'Save', extraAction, children, ...props }) {
  const footer = (
    <>
      <Banner tone="danger" message={form.submitError} />
      <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} />
      {extraAction}
    </>
  );
  return (
    <Sheet hasChanges={form.isDirty} footer={footer} {...props}>
      {children}
    </Sheet>
  );
}
