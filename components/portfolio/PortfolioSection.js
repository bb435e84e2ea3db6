import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { hasConsent } from '../../domain/consent.js';
import { formatLongDate } from '../../domain/dates.js';
import { ANGLES, PHASES } from '../../domain/photos.js';
import { buildPortfolioRows } from '../../domain/portfolioRows.js';
import { spacing } from '../../utils/theme.js';
import ConsentPrompt from '../clients/ConsentPrompt.js';
import { ChipScroller, FilterChips } from '../ui/Chip.js';
import { listOptions } from '../ui/ChoiceGroup.js';
import EmptyState from '../ui/EmptyState.js';
import { Row } from '../ui/Layout.js';
import { ListBody } from '../ui/Screen.js';
import Text from '../ui/Text.js';
import PhotoGrid from './PhotoGrid.js';
import PhotoTile, { EmptyPhotoTile } from './PhotoTile.js';

const getRowType = (row) => (row.visit ? 'heading' : 'photos');

function renderCell({ angle, photo }, index) {
  if (!photo) return <EmptyPhotoTile key={index} angle={angle} />;
  return (
    <PhotoTile
      key={index}
      photo={photo}
      caption={photo.isExtra ? 'Close-up' : PHASES[photo.phase].label}
    />
  );
}

function renderRow({ item: { visit, columnCount, cells } }) {
  if (!visit) return <PhotoGrid columnCount={columnCount}>{cells.map(renderCell)}</PhotoGrid>;
  return (
    <Row wraps style={styles.heading}>
      <Text variant="heading" role="heading" aria-level={2}>
        {formatLongDate(visit.session.sessionDate)}
      </Text>
      <Text variant="overline">Visit {visit.visitNumber}</Text>
    </Row>
  );
}

function NoPhotos({ client, isFiltered }) {
  if (isFiltered) {
    return (
      <EmptyState
        icon="funnel-outline"
        title="No matching photos"
        message="Tap a filter again to clear it."
      />
    );
  }
  if (client.consentWithdrawnAt && !hasConsent(client)) return <ConsentPrompt client={client} />;
  return (
    <EmptyState
      icon="images-outline"
      title="No photos yet"
      message="Before and after photos from every session collect here."
    />
  );
}

export default function PortfolioSection({ client, history, header }) {
  const [angle, setAngle] = useState(null);
  const [phase, setPhase] = useState(null);
  const rows = buildPortfolioRows(history, { angle, phase });
  const hasPhotos = history.some((visit) => visit.photos.length > 0);

  return (
    <ListBody
      data={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      header={
        <>
          {header}
          {hasPhotos && (
            <ChipScroller>
              <FilterChips options={listOptions(ANGLES)} value={angle} onChange={setAngle} />
              <FilterChips options={listOptions(PHASES)} value={phase} onChange={setPhase} />
            </ChipScroller>
          )}
        </>
      }
      ListEmptyComponent={<NoPhotos client={client} isFiltered={hasPhotos} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', rowGap: 0, paddingTop: spacing.sm },
});
