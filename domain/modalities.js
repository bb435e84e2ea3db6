import { normalizeText } from './text.js';

export const MODALITIES = {
  steam: {
    label: 'Steam',
    purpose: 'Warms and softens the skin',
    avoidWith: 'sensitization, rosacea, sunburn, asthma or very inflamed acne',
  },
  'mechanical-exfoliation': {
    label: 'Mechanical exfoliation',
    purpose: 'Smooths texture by scrub, brush or microdermabrasion',
    avoidWith: 'sensitization, inflamed acne, retinoids, isotretinoin or blood thinners',
  },
  'enzyme-exfoliation': {
    label: 'Enzyme exfoliation',
    purpose: 'Gently dissolves dead surface cells',
    avoidWith: 'papaya or pineapple allergy, or broken skin',
  },
  'acid-peel': {
    label: 'Acid peel',
    purpose: 'Evens tone and loosens congestion',
    avoidWith:
      'sensitization, retinoids, isotretinoin or cold sores; salicylic also with pregnancy or aspirin allergy',
  },
  galvanic: {
    label: 'Galvanic',
    purpose: 'Softens plugs with a mild direct current',
    avoidWith: 'electrical or metal implants, pregnancy, seizures, cancer or broken skin',
  },
  extractions: {
    label: 'Extractions',
    purpose: 'Clears clogged pores by hand',
    avoidWith: 'cysts, nodules, isotretinoin or blood thinners',
  },
  'high-frequency': {
    label: 'High-frequency',
    purpose: 'Settles the skin after pores are cleared',
    avoidWith: 'a pacemaker, pregnancy, seizures, nearby metal, rosacea or flammable products',
  },
  microcurrent: {
    label: 'Microcurrent',
    purpose: 'Tones with a very low current',
    avoidWith:
      'electrical or metal implants, pregnancy, seizures, cancer, or recent surgery or injectables',
  },
  massage: {
    label: 'Massage',
    purpose: 'Relaxes and boosts circulation',
    avoidWith: 'inflamed acne, recent injectables, or cancer without clearance',
  },
  led: {
    label: 'LED',
    purpose: 'Light for breakouts or signs of aging',
    avoidWith: 'seizures or photosensitizing medicines',
  },
};

export const ELECTRICAL = ['high-frequency', 'microcurrent', 'galvanic'];
export const EXFOLIATION = ['mechanical-exfoliation', 'enzyme-exfoliation', 'acid-peel'];

const DEFINITIONS = new Map(Object.entries(MODALITIES));

/** A plan's modality is a key of `MODALITIES` or the user's own text, which is its own label. */
export const describeModality = (modality) => DEFINITIONS.get(modality) ?? { label: modality };

/** Maps typed text such as "High frequency" to its key, so that the rules apply to it. */
export function parseModality(text) {
  const normalizedText = normalizeText(text);
  const key = Object.keys(MODALITIES).find((id) => normalizeText(id) === normalizedText);
  return key ?? text.trim();
}

/** Says what a modality does and when to avoid it. Returns null for the user's own text. */
export function explainModality(modality) {
  const { purpose, avoidWith } = describeModality(modality);
  return purpose ? `${purpose}. Avoid with ${avoidWith}.` : null;
}
