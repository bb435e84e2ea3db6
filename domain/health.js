import { createLaterTimestamp } from './dates.js';

export const HEALTH_FLAGS = {
  pacemaker: { label: 'Pacemaker or heart condition', description: 'Includes implanted devices' },
  pregnancy: { label: 'Pregnant or nursing' },
  seizures: { label: 'Epilepsy or seizures' },
  metal: { label: 'Metal in the face', description: 'Implants or braces' },
  isotretinoin: { label: 'Isotretinoin', description: 'Within the last six months' },
  retinoids: { label: 'Retinoids, acids or steroids', description: 'Used on the face' },
  'blood-thinners': { label: 'Blood thinners' },
  'recent-procedure': {
    label: 'Recent procedure',
    description: 'Injectables, peel or laser within two weeks',
  },
  rosacea: { label: 'Rosacea' },
  asthma: { label: 'Asthma' },
  'medical-care': {
    label: 'Medical care without clearance',
    description: 'Cancer treatment, diabetes or autoimmune disease',
  },
  infection: {
    label: 'Infection or broken skin',
    description: 'Includes cold sores, swelling and sunburn',
  },
};

/** Returns the client fields to change. `healthCheckedAt` decides which answers win a merge. */
export function recordHealthCheck(client, { healthFlags, allergies }) {
  return { healthFlags, allergies, healthCheckedAt: createLaterTimestamp(client.healthCheckedAt) };
}

/** The union of the client's current flags and the session's; null if neither was recorded. */
export function combineHealthFlags(client, session) {
  if (!client.healthFlags && !session.healthFlags) return null;
  return [...new Set([...(client.healthFlags ?? []), ...(session.healthFlags ?? [])])];
}

export function describeHealthFlags(healthFlags) {
  if (!healthFlags) return 'Not recorded';
  return healthFlags.map((flag) => HEALTH_FLAGS[flag].label).join('; ') || 'Nothing reported';
}

/** Returns cautions that the rules cannot give, because they need the practitioner's judgment. */
export function listHealthReminders(client, session) {
  return [
    client.allergies && `Check the plan against the client’s allergies: ${client.allergies}`,
    client.healthFlags && !session.healthFlags && 'Health check not confirmed in this session',
  ].filter(Boolean);
}
