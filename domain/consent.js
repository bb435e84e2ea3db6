import { createLaterTimestamp, isLater } from './dates.js';

export const CONSENT_REQUIRED_MESSAGE = 'Record client consent first';

export const hasConsent = (client) => isLater(client.consentAt, client.consentWithdrawnAt);

/** Returns the client fields to change. Both dates are kept, and the later one is in force. */
export function changeConsent(client, isGiven) {
  if (isGiven === hasConsent(client)) return {};
  return isGiven
    ? { consentAt: createLaterTimestamp(client.consentWithdrawnAt) }
    : { consentWithdrawnAt: createLaterTimestamp(client.consentAt) };
}
