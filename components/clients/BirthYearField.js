import { useState } from 'react';
import { birthYearSchema } from '../../domain/fieldSchemas.js';
import { MIN_BIRTH_YEAR } from '../../domain/limits.js';
import DateDialog from '../ui/DateDialog.js';
import FormField from '../ui/FormField.js';
import IconButton from '../ui/IconButton.js';

const DEFAULT_PICKER_YEAR = 1990;

export default function BirthYearField({ form, nextName }) {
  const [pickerDate, setPickerDate] = useState(null);

  function openPicker() {
    const typedYear = birthYearSchema.safeParse(Number(form.getValues('birthYear'))).data;
    setPickerDate(new Date(typedYear ?? DEFAULT_PICKER_YEAR, 0));
  }

  function setYear(date) {
    form.setValue('birthYear', String(date.getFullYear()), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <FormField
        form={form}
        name="birthYear"
        label="Birth year"
        placeholder="Optional"
        inputMode="numeric"
        nextName={nextName}
        trailing={
          <IconButton icon="calendar-outline" label="Open date picker" onPress={openPicker} />
        }
      />
      {pickerDate && (
        <DateDialog
          title="Birth year"
          startsOnYear
          value={pickerDate}
          minimumDate={new Date(MIN_BIRTH_YEAR, 0)}
          onPick={setYear}
          onClose={() => setPickerDate(null)}
        />
      )}
    </>
  );
}
