import { randomUUID } from 'node:crypto';
import { CONDITIONS } from '../../domain/conditions.js';
import { RECORD_SCHEMAS } from '../../domain/recordSchemas.js';

export const PRACTITIONER = {
  displayName: 'Dana Reyes',
  email: 'dana@example.com',
  password: 'correct horse battery',
};

export const OTHER_PRACTITIONER = {
  ...PRACTITIONER,
  displayName: 'Sam Lee',
  email: 'sam@example.com',
};

export const CLIENT_FIELDS = {
  name: 'Ana Silva',
  email: 'ana@example.com',
  consentAt: '2026-01-01T10:00:00.000Z',
};

/** Rates every condition: as in `severities`, or else none. */
export function buildConditions(severities = {}) {
  return Object.fromEntries(
    Object.keys(CONDITIONS).map((condition) => [
      condition,
      { severity: severities[condition] ?? 'none', notes: '' },
    ]),
  );
}

export const ASSESSMENT = {
  skinType: 'oily',
  fitzAnswers: [2, 2, 2, 2, 2, 2, 2, 2, 3, 3],
  fitzScore: 22,
  fitzType: 'IV',
  pores: {
    forehead: 'congested',
    nose: 'enlarged/round',
    cheeks: 'oval/elongated',
    chin: 'fine/round',
  },
  conditions: buildConditions(),
};

export const COMPLETED_SESSION = { ...ASSESSMENT, status: 'completed', currentStep: 8 };

export const PHOTO_FIELDS = { phase: 'before', angle: 'front', width: 30, height: 40 };

const buildRecord = (kind, fields) => RECORD_SCHEMAS[kind].parse({ id: randomUUID(), ...fields });

export const buildClient = (fields) => buildRecord('clients', { ...CLIENT_FIELDS, ...fields });

export const buildSession = (fields) =>
  buildRecord('sessions', { clientId: randomUUID(), sessionDate: '2026-03-03', ...fields });

export const buildPhoto = (fields) =>
  buildRecord('photos', {
    clientId: randomUUID(),
    sessionId: randomUUID(),
    ...PHOTO_FIELDS,
    ...fields,
  });

export function buildFindings({
  skinType = 'normal',
  fitzType = 'II',
  healthFlags = [],
  ...severities
} = {}) {
  return { skinType, fitzType, healthFlags, conditions: buildConditions(severities) };
}
