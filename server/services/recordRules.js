import { CONSENT_REQUIRED_MESSAGE } from '@skinloupe/domain/consent.js';
import { MAX_SESSION_PHOTOS } from '@skinloupe/domain/limits.js';
import { listVisiblePhotos, PHOTO_LIMIT_MESSAGE } from '@skinloupe/domain/photos.js';
import { isCompleted, listMissingAssessmentSteps, STEP_TITLES } from '@skinloupe/domain/session.js';
import { ApiError } from '../http/errors.js';

const PARENT_KINDS = { clientId: 'clients', sessionId: 'sessions' };

export function listSessionPhotos(table, sessionId) {
  return table
    .listChildren('sessions', sessionId)
    .filter((child) => child.kind === 'photos')
    .map((child) => child.record);
}

function validateParents(table, record, stored) {
  for (const [field, kind] of Object.entries(PARENT_KINDS)) {
    if (!record[field]) continue;
    const parent = table.getRecord(kind, record[field]);
    const parentPath = `${kind}/${record[field]}`;
    if (parent === null) throw new ApiError('deleted', `${field}: ${parentPath} was deleted`);
    if (!parent) throw new ApiError('parent_missing', `${field}: ${parentPath} does not exist`);
    if (stored && stored[field] !== record[field]) {
      throw new ApiError('invalid', `${field}: Cannot be changed`);
    }
  }
}

function validateSession(session) {
  const missingSteps = isCompleted(session) ? listMissingAssessmentSteps(session) : [];
  if (missingSteps.length > 0) {
    const titles = missingSteps.map(({ step }) => STEP_TITLES[step]).join(', ');
    throw new ApiError('incomplete', `A completed session needs these steps: ${titles}`);
  }
}

function validateNewPhoto(table, photo) {
  if (table.getRecord('sessions', photo.sessionId).clientId !== photo.clientId) {
    throw new ApiError('invalid', 'clientId: Must equal the clientId of the session');
  }
  // Withdrawn consent is not checked here, because it would strand photos queued before it.
  if (!table.getRecord('clients', photo.clientId).consentAt) {
    throw new ApiError('consent_required', CONSENT_REQUIRED_MESSAGE);
  }
  const photos = [...listSessionPhotos(table, photo.sessionId), photo];
  if (listVisiblePhotos(photos).length > MAX_SESSION_PHOTOS) {
    throw new ApiError('photo_limit', PHOTO_LIMIT_MESSAGE);
  }
}

/** Checks the rules that need other records. `stored` is undefined for a new record. */
export function validateRecord(table, kind, record, stored) {
  validateParents(table, record, stored);
  if (kind === 'sessions') validateSession(record);
  if (kind === 'photos' && !stored) validateNewPhoto(table, record);
}
