import { ELECTRICAL, EXFOLIATION, MODALITIES } from './modalities.js';
import { SUGGESTED_PRODUCTS } from './suggestedProducts.js';

const STRONG_PRODUCT_TRAITS = [
  'exfoliant',
  'scrub',
  'exfoliating-acid',
  'azelaic',
  'benzoyl-peroxide',
  'retinol',
];
const ENZYME_FOR_MECHANICAL = { from: 'mechanical-exfoliation', to: 'enzyme-exfoliation' };

/**
 * Rules apply from top to bottom, and an exclusion beats every addition.
 *
 * - `when`: every listed finding must match.
 * - `treatment`, `modalities`, `products`, `needsReferral`: additions.
 * - `replacement`: swaps a suggested modality. `fallback`: swaps it only if it is excluded.
 * - `excludedModalities`, `excludedTraits`: never suggested, and cautioned if the user adds them.
 *   With `isRemoval` they are dropped; otherwise they are listed as held back.
 * - `caution`: shown first if `isUrgent`, and only while the plan has one of `cautionModalities`
 *   if those are given.
 */
export const PLAN_RULES = [
  {
    when: { skinType: 'normal' },
    treatment: 'Classic facial',
    modalities: ['steam', 'mechanical-exfoliation', 'massage'],
    products: SUGGESTED_PRODUCTS.normal,
  },
  {
    when: { skinType: 'dry' },
    treatment: 'Nourishing facial',
    modalities: ['enzyme-exfoliation', 'massage'],
    products: SUGGESTED_PRODUCTS.dry,
  },
  {
    when: { skinType: 'oily' },
    treatment: 'Purifying facial',
    modalities: ['steam', 'mechanical-exfoliation'],
    products: SUGGESTED_PRODUCTS.oily,
  },
  {
    when: { skinType: 'combination' },
    treatment: 'Balancing facial',
    modalities: ['steam', 'enzyme-exfoliation'],
    products: SUGGESTED_PRODUCTS.combination,
  },

  {
    when: { condition: 'acne', minSeverity: 'moderate' },
    treatment: 'Deep cleanse with extractions',
    modalities: ['steam', 'extractions', 'high-frequency'],
    products: SUGGESTED_PRODUCTS.acne,
  },
  {
    when: { condition: 'aging', minSeverity: 'moderate' },
    modalities: ['microcurrent'],
    fallback: { from: 'microcurrent', to: 'massage' },
    products: SUGGESTED_PRODUCTS.aging,
  },
  {
    when: { condition: 'pigmentation', minSeverity: 'mild' },
    products: SUGGESTED_PRODUCTS.pigmentation,
  },
  {
    when: { condition: 'dehydration', minSeverity: 'mild' },
    products: SUGGESTED_PRODUCTS.dehydration,
  },
  {
    when: { condition: 'sensitization', minSeverity: 'moderate' },
    isRemoval: true,
    excludedModalities: ['steam', 'mechanical-exfoliation', 'acid-peel'],
    excludedTraits: ['scrub', 'exfoliating-acid', 'benzoyl-peroxide', 'retinol'],
    needsGentleProducts: true,
    caution: 'Sensitized skin: keep extractions and high-frequency brief, and stop if it reacts.',
    cautionModalities: ['extractions', 'high-frequency'],
  },
  { when: { condition: 'acne', minSeverity: 'moderate' }, replacement: ENZYME_FOR_MECHANICAL },
  {
    when: { condition: 'pigmentation', minSeverity: 'mild', fitzTypes: ['IV', 'V', 'VI'] },
    replacement: ENZYME_FOR_MECHANICAL,
    caution: 'Fitzpatrick IV–VI with pigmentation: aggressive exfoliation can leave dark marks.',
  },
  {
    when: { condition: 'acne', minSeverity: 'marked' },
    excludedModalities: ['steam', 'massage'],
    needsReferral: true,
    isUrgent: true,
    caution: 'Marked acne: refer the client to a physician. Extract uninflamed comedones only.',
  },
  {
    when: { condition: 'sensitization', minSeverity: 'marked' },
    excludedModalities: [...EXFOLIATION, 'massage'],
    excludedTraits: ['exfoliant'],
    needsReferral: true,
    isUrgent: true,
    caution: 'Marked sensitization: consider postponing, and refer the client to a physician.',
  },

  { when: { healthFlag: 'pacemaker' }, excludedModalities: ELECTRICAL },
  {
    when: { healthFlag: 'pregnancy' },
    excludedModalities: [...ELECTRICAL, 'acid-peel'],
    excludedTraits: ['retinol', 'salicylic', 'hydroquinone'],
  },
  { when: { healthFlag: 'seizures' }, excludedModalities: [...ELECTRICAL, 'led'] },
  { when: { healthFlag: 'metal' }, excludedModalities: ELECTRICAL },
  {
    when: { healthFlag: 'isotretinoin' },
    excludedModalities: ['extractions', ...EXFOLIATION, 'led'],
    excludedTraits: STRONG_PRODUCT_TRAITS,
  },
  {
    when: { healthFlag: 'retinoids' },
    excludedModalities: ['mechanical-exfoliation', 'acid-peel'],
    excludedTraits: ['scrub', 'exfoliating-acid', 'retinol'],
  },
  {
    when: { healthFlag: 'blood-thinners' },
    excludedModalities: ['extractions', 'mechanical-exfoliation'],
  },
  {
    when: { healthFlag: 'recent-procedure' },
    excludedModalities: [...ELECTRICAL, 'steam', 'massage', 'extractions', ...EXFOLIATION],
    excludedTraits: STRONG_PRODUCT_TRAITS,
  },
  {
    when: { healthFlag: 'rosacea' },
    excludedModalities: ['steam', 'high-frequency', 'mechanical-exfoliation'],
  },
  { when: { healthFlag: 'asthma' }, excludedModalities: ['steam'] },
  { when: { healthFlag: 'medical-care' }, excludedModalities: [...ELECTRICAL, 'massage'] },
  {
    when: { healthFlag: 'infection' },
    excludedModalities: Object.keys(MODALITIES),
    excludedTraits: STRONG_PRODUCT_TRAITS,
    isUrgent: true,
    caution: 'Infection or broken skin: postpone treatment until it has healed.',
  },
];
