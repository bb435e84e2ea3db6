import { expect, test, vi } from 'vitest';
import { changeConsent, hasConsent } from '../../domain/consent.js';
import { formatInterval, formatIsoDate, formatLongDate, parseIsoDate } from '../../domain/dates.js';
import { clientFormSchema } from '../../domain/formSchemas.js';
import { searchRecords } from '../../domain/search.js';
import { sanitizeFileName } from '../../domain/text.js';

const FORM_VALUES = { name: 'Ana', email: '', birthYear: '', notes: '', isConsentGiven: false };

test.each([
  ['ZOE', 'Zoë O’Neil'],
  ["  o'neil   zoë ", 'Zoë O’Neil'],
  ['soren lukasz', 'Łukasz Søren'],
  ['anne marie', 'Anne-Marie Nguyễn'],
  ['nguyen', 'Anne-Marie Nguyễn'],
  ['美玲', '陈美玲'],
])('searching "%s" finds %s', (query, expected) => {
  const clients = ['Zoë O’Neil', 'Łukasz Søren', 'Anne-Marie Nguyễn', '陈美玲'].map((name) => ({
    name,
  }));
  expect(searchRecords(clients, query)).toEqual([{ name: expected }]);
});

test('the client form trims, lowercases and converts what was typed', () => {
  const values = clientFormSchema.parse({
    ...FORM_VALUES,
    name: ' Ana ',
    email: ' Ana@Example.COM ',
    birthYear: ' 1990 ',
  });
  expect(values).toMatchObject({ name: 'Ana', email: 'ana@example.com', birthYear: 1990 });
});

test.each([
  [{ name: '   ' }, /Enter a name/],
  [{ name: 'x'.repeat(81) }, /80 characters or fewer/],
  [{ email: 'ana@example' }, /like name@example.com/],
  [{ birthYear: '90' }, /four-digit year/],
  [{ birthYear: 'abcd' }, /four-digit year/],
  [{ birthYear: '2999' }, /four-digit year/],
])('the client form explains invalid input %#', (values, expected) => {
  expect(clientFormSchema.safeParse({ ...FORM_VALUES, ...values }).error.issues[0].message).toMatch(
    expected,
  );
});

test.each([
  ['../../etc/passwd', 'etc passwd'],
  ['Zoë "Z" <O’Neil>\r\n', 'Zoë Z O’Neil'],
  ['🌸', 'Client'],
  ['陈'.repeat(80), '陈'.repeat(48)],
])('the name %j becomes a safe file name', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});

test.each(['Pacific/Honolulu', 'UTC', 'Pacific/Kiritimati'])(
  'a session date is the same day in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect([formatLongDate('2026-03-01'), formatIsoDate(parseIsoDate('2026-03-01'))]).toEqual([
      'March 1, 2026',
      '2026-03-01',
    ]);
  },
);

test.each([
  ['2026-03-01', 'Same day'],
  ['2026-03-02', '1 day apart'],
  ['2026-01-18', '6 weeks apart'],
])('March 1 and %s are "%s"', (isoDate, expected) => {
  expect(formatInterval('2026-03-01', isoDate)).toBe(expected);
});

test('withdrawal takes effect even if consent was stamped by a fast clock', () => {
  const client = { consentAt: '2999-01-01T00:00:00.000Z', consentWithdrawnAt: null };
  expect(hasConsent({ ...client, ...changeConsent(client, false) })).toBe(false);
});
