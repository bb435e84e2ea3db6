import { EXFOLIATION } from './modalities.js';

export const REFERRAL_LINE = 'See a physician or dermatologist about today’s findings';

// A line without `modalities` suits every treatment.
const POST_CARE_LINES = [
  {
    text: 'For 24 hours, skip makeup, heat, swimming and hard exercise',
    modalities: [...EXFOLIATION, 'steam', 'extractions', 'high-frequency', 'galvanic'],
  },
  {
    text: 'For 72 hours, cleanse gently and pause non-prescription exfoliants and strong actives',
    modalities: [...EXFOLIATION, 'extractions'],
  },
  { text: 'For one week, avoid facial waxing', modalities: EXFOLIATION },
  { text: 'Every day, moisturize, wear SPF 30+ and avoid picking' },
  { text: 'Book your next facial in 4 to 6 weeks' },
  { text: 'Seek medical care for blisters, swelling or spreading redness' },
];

export function suggestPostCare(modalities, needsReferral = false) {
  const lines = POST_CARE_LINES.filter(
    (line) => !line.modalities || line.modalities.some((id) => modalities.includes(id)),
  ).map((line) => line.text);
  return needsReferral ? [REFERRAL_LINE, ...lines] : lines;
}
