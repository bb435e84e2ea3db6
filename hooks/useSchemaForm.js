import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from './useAction.js';

/** A form validated by `schema`. `submitError` describes a failure of `onSubmit`. */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [submitError, setSubmitError] = useState(null);
  const { dirtyFields, isDirty } = form.formState;

  // `onSubmit` also receives the changed fields alone, so that a save cannot undo a synced edit.
  const submitValues = (values) =>
    onSubmit(
      values,
      Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name])),
    );

  const [submit, isSubmitting] = useAction(() => {
    setSubmitError(null);
    return form.handleSubmit(submitValues)();
  }, setSubmitError);

  const { control, setFocus, setValue, getValues } = form;
  return { control, setFocus, setValue, getValues, isDirty, submit, isSubmitting, submitError };
}
