import { useState } from 'react';
import { formatIsoDate, parseIsoDate } from '../../domain/dates.js';
import { palette, radii, sizes, spacing } from '../../utils/theme.js';
import { fontFamilies } from '../../utils/typography.js';

const INPUT_STYLE = {
  minHeight: sizes.touchTarget,
  padding: `0 ${spacing.md}px`,
  border: `1px solid ${palette.borderStrong}`,
  borderRadius: radii.control,
  background: palette.inset,
  font: `16px ${fontFamilies.regular}`,
};

export default function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onPick,
  onCancel,
  renderSheet,
}) {
  const [isoDate, setIsoDate] = useState(formatIsoDate(value));
  const input = (
    <input
      type="date"
      aria-label="Date"
      style={INPUT_STYLE}
      value={isoDate}
      min={minimumDate && formatIsoDate(minimumDate)}
      max={formatIsoDate(maximumDate)}
      onChange={(event) => setIsoDate(event.target.value)}
    />
  );
  return renderSheet(input, () => (isoDate ? onPick(parseIsoDate(isoDate)) : onCancel()));
}
