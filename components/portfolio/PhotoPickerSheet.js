import { useState } from 'react';
import { formatDate } from '../../domain/dates.js';
import { PHASES } from '../../domain/photos.js';
import { listPortfolioPhotos } from '../../domain/portfolioRows.js';
import { describePhoto } from '../../domain/progress.js';
import { ChipGroup, ChipScroller } from '../ui/Chip.js';
import Sheet from '../ui/Sheet.js';
import Touchable from '../ui/Touchable.js';
import PhotoFrame from './PhotoFrame.js';
import PhotoGrid from './PhotoGrid.js';
import PhotoImage from './PhotoImage.js';

/** Offers any of the client's photos, one visit at a time. */
export default function PhotoPickerSheet({ history, initialSessionId, onPick, onClose }) {
  const [sessionId, setSessionId] = useState(initialSessionId);
  const visitOptions = history
    .filter((visit) => visit.photos.length > 0)
    .map(({ session }) => ({ value: session.id, label: formatDate(session.sessionDate) }))
    .reverse();
  const photos = listPortfolioPhotos(history.filter(({ session }) => session.id === sessionId));

  return (
    <Sheet title={`Choose from visit ${photos[0]?.visitNumber ?? ''}`} onClose={onClose}>
      <ChipScroller>
        <ChipGroup label="Visit" options={visitOptions} value={sessionId} onChange={setSessionId} />
      </ChipScroller>
      <PhotoGrid>
        {photos.map((photo) => (
          <Touchable key={photo.id} aria-label={describePhoto(photo)} onPress={() => onPick(photo)}>
            <PhotoFrame caption={PHASES[photo.phase].label}>
              <PhotoImage photo={photo} />
            </PhotoFrame>
          </Touchable>
        ))}
      </PhotoGrid>
    </Sheet>
  );
}
