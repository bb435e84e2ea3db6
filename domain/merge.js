import { isLater } from './dates.js';
import { isCompleted, LOCKED_FIELDS, pickFields } from './session.js';

const HEALTH_FIELDS = ['healthFlags', 'allergies', 'healthCheckedAt'];

/** Returns the copy whose `field` is later, and `preferred` on a tie. */
const selectLater = (field, preferred, other) =>
  isLater(other[field], preferred[field]) ? other : preferred;

const selectNewer = (serverCopy, phoneCopy) => selectLater('updatedAt', serverCopy, phoneCopy);

// A stale edit to the notes must neither restore withdrawn consent nor erase a health flag.
function mergeClients(serverCopy, phoneCopy) {
  const winner = selectNewer(serverCopy, phoneCopy);
  const loser = winner === serverCopy ? phoneCopy : serverCopy;
  return {
    ...winner,
    ...pickFields(selectLater('healthCheckedAt', winner, loser), HEALTH_FIELDS),
    consentAt: selectLater('consentAt', winner, loser).consentAt,
    consentWithdrawnAt: selectLater('consentWithdrawnAt', winner, loser).consentWithdrawnAt,
    createdAt: serverCopy.createdAt,
  };
}

function mergeSessions(serverCopy, phoneCopy) {
  if (isCompleted(serverCopy) && !isCompleted(phoneCopy)) return serverCopy;
  const isFirstCompletion = isCompleted(phoneCopy) && !isCompleted(serverCopy);
  return {
    ...(isFirstCompletion ? phoneCopy : selectNewer(serverCopy, phoneCopy)),
    ...(isCompleted(serverCopy) && pickFields(serverCopy, LOCKED_FIELDS)),
    createdAt: serverCopy.createdAt,
  };
}

// Only the slot of a photo can change. Its other fields describe the immutable file.
function mergePhotos(serverCopy, phoneCopy) {
  const { phase, angle, isExtra, updatedAt } = selectNewer(serverCopy, phoneCopy);
  return { ...serverCopy, phase, angle, isExtra, updatedAt };
}

const MERGE_FUNCTIONS = { clients: mergeClients, sessions: mergeSessions, photos: mergePhotos };

/** The conflict rule that phone and server share. A deleted copy is null, and it always wins. */
export function mergeRecords(kind, serverCopy, phoneCopy) {
  if (serverCopy === null || phoneCopy === null) return null;
  return (MERGE_FUNCTIONS[kind] ?? selectNewer)(serverCopy, phoneCopy);
}
