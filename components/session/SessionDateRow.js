import { useState } from 'react';
import { formatIsoDate, formatLongDate, parseIsoDate } from '../../domain/dates.js';
import { isCompleted } from '../../domain/session.js';
import DateDialog from '../ui/DateDialog.js';
import ListRow, { RowGroup } from '../ui/ListRow.js';

export default function SessionDateRow({ session, editor }) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title="Session date"
          subtitle={formatLongDate(session.sessionDate)}
          onPress={isCompleted(session) ? undefined : () => setIsPicking(true)}
        />
      </RowGroup>
      {isPicking && (
        <DateDialog
          title="Session date"
          value={parseIsoDate(session.sessionDate)}
          onPick={(date) => editor.updateSession({ sessionDate: formatIsoDate(date) })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
