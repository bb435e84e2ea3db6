import { CONDITIONS } from './conditions.js';
import { combineHealthFlags } from './health.js';
import { PORE_ZONES } from './pores.js';
import { compareStrings } from './text.js';

export const STEP = {
  beforePhotos: 1,
  skinType: 2,
  fitzpatrick: 3,
  pores: 4,
  conditions: 5,
  plan: 6,
  afterPhotos: 7,
  review: 8,
};

export const STEP_TITLES = {
  [STEP.beforePhotos]: 'Before photos',
  [STEP.skinType]: 'Skin type',
  [STEP.fitzpatrick]: 'Fitzpatrick',
  [STEP.pores]: 'Pore shape',
  [STEP.conditions]: 'Conditions',
  [STEP.plan]: 'Plan',
  [STEP.afterPhotos]: 'After photos',
  [STEP.review]: 'Review',
};

const FIELDS_BY_KEEPABLE_STEP = {
  [STEP.skinType]: ['skinType', 'skinTypeAnswers'],
  [STEP.fitzpatrick]: ['fitzAnswers', 'fitzScore', 'fitzType'],
  [STEP.pores]: ['pores'],
};

/** The fields that completion locks. */
export const LOCKED_FIELDS = [
  ...Object.values(FIELDS_BY_KEEPABLE_STEP).flat(),
  'conditions',
  'healthFlags',
  'keptSteps',
  'sessionDate',
  'completedAt',
];

export const pickFields = (record, fields) =>
  Object.fromEntries(fields.map((field) => [field, record[field]]));

export const isCompleted = (session) => session.status === 'completed';

export const canAddPhotos = (session, phase) => phase === 'after' || !isCompleted(session);

/** Orders sessions, or their summaries, from oldest to newest. */
export const compareSessions = (left, right) =>
  compareStrings(left.sessionDate, right.sessionDate) ||
  compareStrings(left.createdAt, right.createdAt) ||
  compareStrings(left.id, right.id);

/** Returns the latest completed session before `session`. `sessions` is sorted newest first. */
export const findPreviousSession = (sessions, session) =>
  sessions.find((other) => isCompleted(other) && compareSessions(other, session) < 0);

/** Returns the input of the plan rules. */
export function getFindings(client, session) {
  const { skinType, fitzType, conditions } = session;
  return { skinType, fitzType, conditions, healthFlags: combineHealthFlags(client, session) };
}

/** Returns the session fields that confirm `step` with the previous session's findings. */
export function keepStep(session, previousSession, step) {
  return {
    ...pickFields(previousSession, FIELDS_BY_KEEPABLE_STEP[step]),
    keptSteps: [...new Set([...session.keptSteps, step])],
  };
}

function listUnansweredLabels(definitions, isAnswered) {
  return Object.keys(definitions)
    .filter((key) => !isAnswered(key))
    .map((key) => definitions[key].label.toLowerCase())
    .join(', ');
}

/** Returns `{step, detail}` for each assessment step that completion still needs. */
export function listMissingAssessmentSteps({ skinType, fitzType, pores, conditions }) {
  const zones = listUnansweredLabels(PORE_ZONES, (zone) => pores[zone]);
  const unrated = listUnansweredLabels(CONDITIONS, (condition) => conditions[condition].severity);
  return [
    !skinType && { step: STEP.skinType, detail: 'Pick a skin type' },
    !fitzType && { step: STEP.fitzpatrick, detail: 'Confirm a type' },
    zones && { step: STEP.pores, detail: `Pick a shape for ${zones}` },
    unrated && { step: STEP.conditions, detail: `Rate ${unrated}` },
  ].filter(Boolean);
}

/** Adds the before photo, which only the phone checks: it may not have reached the server yet. */
export function listMissingSteps({ session, photos }) {
  const missingSteps = listMissingAssessmentSteps(session);
  if (photos.some((photo) => photo.phase === 'before')) return missingSteps;
  return [{ step: STEP.beforePhotos, detail: 'Add at least one photo' }, ...missingSteps];
}
