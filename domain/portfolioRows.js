import { ANGLES, findMainPhoto, listExtraPhotos, PHASES } from './photos.js';

function splitIntoRows(cells, columnCount) {
  const rowCount = Math.ceil(cells.length / columnCount);
  return Array.from({ length: rowCount }, (_value, rowIndex) =>
    cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/**
 * Flattens a history into list items, newest visit first: `{id, visit}` for a heading, and
 * `{id, columnCount, cells: [{angle, photo}]}` for a row. Angles are columns and before is above
 * after, except that a filter on one `angle` puts before beside after.
 */
export function buildPortfolioRows(history, { angle, phase } = {}) {
  const angles = angle ? [angle] : Object.keys(ANGLES);
  const phases = phase ? [phase] : Object.keys(PHASES);
  const columnCount = angle ? 2 : 3;

  return [...history].reverse().flatMap((visit) => {
    const mainCells = phases.flatMap((cellPhase) =>
      angles.map((cellAngle) => ({
        angle: cellAngle,
        photo: findMainPhoto(visit.photos, cellPhase, cellAngle),
      })),
    );
    const extraCells = listExtraPhotos(visit.photos)
      .filter((photo) => angles.includes(photo.angle) && phases.includes(photo.phase))
      .map((photo) => ({ angle: photo.angle, photo }));
    const rows = [mainCells, extraCells]
      .flatMap((cells) => splitIntoRows(cells, columnCount))
      .filter((cells) => cells.some((cell) => cell.photo))
      .map((cells, index) => ({ id: `${visit.session.id}/${index}`, columnCount, cells }));
    return rows.length > 0 ? [{ id: visit.session.id, visit }, ...rows] : [];
  });
}

/** Returns every photo in the order of the grid. */
export const listPortfolioPhotos = (history) =>
  buildPortfolioRows(history).flatMap(({ cells = [] }) =>
    cells.flatMap((cell) => cell.photo ?? []),
  );
