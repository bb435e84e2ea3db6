import { useDevice } from '../../contexts/DeviceContext.js';
import Button from './Button.js';
import Sheet from './Sheet.js';

/** The platform's picker for a date up to today, open for as long as it is mounted. */
export default function DateDialog({ title, onPick, onClose, ...pickerProps }) {
  const { DatePicker } = useDevice();
  return (
    <DatePicker
      maximumDate={new Date()}
      onPick={(date) => {
        onClose();
        onPick(date);
      }}
      onCancel={onClose}
      renderSheet={(picker, confirmDate) => (
        <Sheet
          title={title}
          onClose={onClose}
          footer={<Button label="Done" onPress={confirmDate} />}
        >
          {picker}
        </Sheet>
      )}
      {...pickerProps}
    />
  );
}
