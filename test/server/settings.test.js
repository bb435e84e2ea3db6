import { expect, test } from 'vitest';
import { parseSettings } from '../../server/settings.js';
import { TEST_DATA_KEY } from '../support/serverProcess.js';

const SETTINGS = {
  DATA_DIR: 'data',
  DATA_KEY: TEST_DATA_KEY,
  SMTP_URL: 'smtp://mail.example.com',
  MAIL_FROM: 'reports@example.com',
};

test.each([
  [{ DATA_DIR: undefined }, 'DATA_DIR'],
  [{ DATA_KEY: '' }, 'DATA_KEY'],
  [{ DATA_KEY: 'abc123' }, 'DATA_KEY'],
  [{ SMTP_URL: 'https://mail.example.com' }, 'SMTP_URL'],
  [{ MAIL_FROM: 'Skinloupe' }, 'MAIL_FROM'],
  [{ PORT: 'eighty' }, 'PORT'],
  [{ HOST: '0.0.0.0' }, 'HOST'],
  [{ TLS_CERT: 'missing.pem', TLS_KEY: 'missing.pem' }, 'TLS_CERT'],
  [{ TLS_CERT: import.meta.filename }, 'TLS_KEY'],
  [{ TRUST_PROXY: 'yes' }, 'TRUST_PROXY'],
])('refuses case %# and names the setting', (overrides, expected) => {
  expect(() => parseSettings({ ...SETTINGS, ...overrides })).toThrow(expected);
});

test('allows plain HTTP on any address behind a declared proxy', () => {
  expect(parseSettings({ ...SETTINGS, HOST: '0.0.0.0', TRUST_PROXY: '1' }).TRUST_PROXY).toBe(1);
});

test.each([
  ['smtp://mail.example.com', { port: 587, requireTLS: true }],
  ['smtp://127.0.0.1.example.com', { requireTLS: true }],
  ['smtp://localhost:25', { port: 25, requireTLS: false }],
  [
    'smtps://me%40example.com:p%2Fw@mail.example.com',
    { port: 465, secure: true, auth: { user: 'me@example.com', pass: 'p/w' } },
  ],
])('reads %s', (url, expected) => {
  expect(parseSettings({ ...SETTINGS, SMTP_URL: url }).SMTP_URL).toMatchObject(expected);
});
