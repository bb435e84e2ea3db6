import { describe, expect, test } from 'vitest';
import {
  findMainPhoto,
  listFreeSlots,
  listReplacedIds,
  listVisiblePhotos,
} from '../../domain/photos.js';
import { buildPortfolioRows } from '../../domain/portfolioRows.js';
import { buildHistory, findGhostPhoto, findProgressPair } from '../../domain/progress.js';
import { buildPortfolio } from '../../domain/report.js';
import {
  buildClient,
  buildPhoto,
  buildSession,
  COMPLETED_SESSION,
  PRACTITIONER,
} from '../support/records.js';

function buildVisit(sessionDate, photoFields = [{}], status = 'completed') {
  const session = buildSession({ ...COMPLETED_SESSION, status, sessionDate });
  return {
    session,
    photos: photoFields.map((fields) => buildPhoto({ sessionId: session.id, ...fields })),
  };
}

describe('photos of a session', () => {
  const original = buildPhoto({ takenAt: '2026-03-03T10:00:00Z' });
  const retake = buildPhoto({ replacesId: original.id });
  const rotation = buildPhoto({ replacesId: retake.id });

  test('a replacement hides the photo that it replaces', () => {
    expect(listVisiblePhotos([original, retake, rotation])).toEqual([rotation]);
  });

  test('replacements form a chain', () => {
    expect(listReplacedIds(rotation, [original, retake, rotation])).toEqual([
      retake.id,
      original.id,
    ]);
  });

  test('the newest of two photos in a slot is the main one', () => {
    const newer = buildPhoto({ takenAt: '2026-03-03T11:00:00Z' });
    expect(findMainPhoto(listVisiblePhotos([newer, original]), 'before', 'front')).toBe(newer);
  });

  test('empty angles fill before the six close-ups', () => {
    const slots = listFreeSlots([original], 'before').map(({ angle, isExtra }) =>
      isExtra ? 'extra' : angle,
    );
    expect(slots).toEqual(['left', 'right', ...Array(6).fill('extra')]);
  });

  test('twelve photos leave no free slot', () => {
    const photos = Array.from({ length: 12 }, () => buildPhoto({ isExtra: true }));
    expect(listFreeSlots(photos, 'after')).toEqual([]);
  });
});

describe('progress', () => {
  test('compares the first and the latest session by session date', () => {
    const history = buildHistory(
      ['2026-02-01', '2026-03-01', '2026-01-01'].map((date) => buildVisit(date)),
    );
    expect(findProgressPair(history, 'front').map((photo) => photo.sessionDate)).toEqual([
      '2026-01-01',
      '2026-03-01',
    ]);
  });

  test.each([
    ['is a draft', buildVisit('2026-02-01', [{}], 'draft')],
    ['has another angle', buildVisit('2026-02-01', [{ angle: 'left' }])],
    ['has only an after photo', buildVisit('2026-02-01', [{ phase: 'after' }])],
    ['has only a close-up', buildVisit('2026-02-01', [{ isExtra: true }])],
  ])('has no pair when the second session %s', (_title, visit) => {
    expect(findProgressPair(buildHistory([buildVisit('2026-01-01'), visit]), 'front')).toBeNull();
  });
});

test.each([
  ['before', 1],
  ['after', 3],
])('in visit 3, the ghost of the %s photo comes from visit %i', (phase, expected) => {
  const history = buildHistory(
    ['2026-01-01', '2026-02-01', '2026-03-01'].map((date) => buildVisit(date)),
  );
  expect(
    findGhostPhoto(history, history[2].session.id, { phase, angle: 'front' }).visitNumber,
  ).toBe(expected);
});

describe('the grid', () => {
  const history = buildHistory([
    buildVisit('2026-01-01', [{ angle: 'right' }]),
    buildVisit('2026-02-01', [{ phase: 'after' }, {}]),
  ]);
  const describeRow = ({ visit, cells }) =>
    visit?.session.sessionDate ?? cells.map(({ photo }) => photo?.phase ?? '-').join(' ');

  test.each([
    [{}, ['2026-02-01', 'before - -', 'after - -', '2026-01-01', '- - before']],
    [{ angle: 'front' }, ['2026-02-01', 'before after']],
    [{ phase: 'after' }, ['2026-02-01', 'after - -']],
  ])('with filter %j has the rows %j', (filter, expected) => {
    expect(buildPortfolioRows(history, filter).map(describeRow)).toEqual(expected);
  });
});

test('the portfolio document holds the first visit and the latest eleven', () => {
  const history = buildHistory(
    Array.from({ length: 14 }, (_value, index) => buildVisit(`${2010 + index}-06-01`)),
  );
  const { visits } = buildPortfolio({
    profile: PRACTITIONER,
    client: buildClient(),
    history,
    isoDate: '2026-01-01',
  });
  expect(visits.map(({ title }) => Number(title.split(' ')[1]))).toEqual([
    1, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14,
  ]);
});
