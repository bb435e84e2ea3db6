import { describe, expect, test } from 'vitest';
import { hasConsent } from '../../domain/consent.js';
import { mergeRecords } from '../../domain/merge.js';
import { buildClient, buildPhoto, buildSession, COMPLETED_SESSION } from '../support/records.js';

const EARLIER = '2026-05-01T10:00:00.000Z';
const LATER = '2026-05-01T11:00:00.000Z';

test.each([
  ['the newer phone copy', EARLIER, LATER, 'phone'],
  ['the newer server copy', LATER, EARLIER, 'server'],
  ['the server copy on a tie', LATER, LATER, 'server'],
  ['the later instant across time zones', LATER, '2026-05-01T12:30:00+02:00', 'server'],
])('keeps %s', (_title, serverStamp, phoneStamp, expected) => {
  const merged = mergeRecords(
    'products',
    { name: 'server', updatedAt: serverStamp },
    { name: 'phone', updatedAt: phoneStamp },
  );
  expect(merged.name).toBe(expected);
});

test('a deletion on either side wins', () => {
  expect([
    mergeRecords('clients', null, buildClient()),
    mergeRecords('clients', buildClient(), null),
  ]).toEqual([null, null]);
});

describe('a newer edit to a stale client', () => {
  const staleEdit = buildClient({ notes: 'Edited', healthFlags: [], updatedAt: LATER });

  test('does not restore withdrawn consent', () => {
    const merged = mergeRecords(
      'clients',
      buildClient({ consentWithdrawnAt: EARLIER, updatedAt: EARLIER }),
      staleEdit,
    );
    expect([merged.notes, hasConsent(merged)]).toEqual(['Edited', false]);
  });

  test('does not erase a health flag', () => {
    const serverCopy = buildClient({
      healthFlags: ['pacemaker'],
      healthCheckedAt: EARLIER,
      updatedAt: EARLIER,
    });
    expect(mergeRecords('clients', serverCopy, staleEdit)).toMatchObject({
      notes: 'Edited',
      healthFlags: ['pacemaker'],
    });
  });
});

describe('a completed session', () => {
  const completed = buildSession({ ...COMPLETED_SESSION, updatedAt: EARLIER });

  test('beats a newer draft on either side', () => {
    const draft = { ...completed, status: 'draft', updatedAt: LATER };
    expect([
      mergeRecords('sessions', completed, draft),
      mergeRecords('sessions', draft, completed),
    ]).toEqual([completed, completed]);
  });

  test('takes newer teaching notes but keeps its assessment', () => {
    const changes = { teachingNotes: { 2: 'New' }, updatedAt: LATER };
    const phoneCopy = { ...completed, ...changes, skinType: 'dry', sessionDate: '2026-04-04' };
    expect(mergeRecords('sessions', completed, phoneCopy)).toEqual({ ...completed, ...changes });
  });
});

test('a relabeled photo keeps the upload state of the server', () => {
  const serverCopy = { ...buildPhoto({ updatedAt: EARLIER }), uploadState: 'uploaded' };
  const phoneCopy = { ...serverCopy, angle: 'left', uploadState: 'pending', updatedAt: LATER };
  expect(mergeRecords('photos', serverCopy, phoneCopy)).toMatchObject({
    angle: 'left',
    uploadState: 'uploaded',
  });
});
