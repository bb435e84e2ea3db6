import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

function AndroidDatePicker({ value, minimumDate, maximumDate, startsOnYear, onPick, onCancel }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      startOnYearSelection: startsOnYear,
      onValueChange: (_event, date) => onPick(date),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}

/** iOS has no date dialog, so `renderSheet(picker, confirm)` supplies the app's own. */
function IosDatePicker({ value, minimumDate, maximumDate, onPick, renderSheet }) {
  const [selectedDate, setSelectedDate] = useState(value);
  const picker = (
    <DateTimePicker
      mode="date"
      display="spinner"
      themeVariant="light"
      value={selectedDate}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => setSelectedDate(date)}
    />
  );
  return renderSheet(picker, () => onPick(selectedDate));
}

/** Open for as long as it is mounted. */
export default Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
