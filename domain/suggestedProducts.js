/**
 * Generic product lines for the plan rules. `gentleName` is the form that remains suitable for
 * sensitized skin, or when a health flag excludes the usual form.
 */
export const SUGGESTED_PRODUCTS = {
  normal: [
    { category: 'cleanser', name: 'Daily cleanser (mild gel)' },
    { category: 'exfoliant', name: 'Smoothing exfoliant (enzyme)' },
    { category: 'mask', name: 'Refreshing mask (glycerin)' },
    { category: 'serum', name: 'Protective serum (antioxidants)' },
    { category: 'moisturizer', name: 'Daily moisturizer (light lotion)' },
    { category: 'spf', name: 'Daily SPF 30+ (broad-spectrum)' },
  ],
  dry: [
    { category: 'cleanser', name: 'Nourishing cleanser (cream)' },
    { category: 'exfoliant', name: 'Softening exfoliant (lactic acid)' },
    { category: 'mask', name: 'Nourishing mask (cream)' },
    { category: 'serum', name: 'Plumping serum (hyaluronic acid)' },
    { category: 'moisturizer', name: 'Rich moisturizer (ceramides)' },
    { category: 'spf', name: 'Daily SPF 30+ (moisturizing)' },
  ],
  oily: [
    { category: 'cleanser', name: 'Purifying cleanser (foaming)' },
    { category: 'exfoliant', name: 'Pore-clearing exfoliant (salicylic acid)' },
    { category: 'mask', name: 'Oil-absorbing mask (clay)' },
    { category: 'serum', name: 'Balancing serum (niacinamide)' },
    { category: 'moisturizer', name: 'Light moisturizer (oil-free gel)' },
    { category: 'spf', name: 'Daily SPF 30+ (oil-free)' },
  ],
  combination: [
    { category: 'cleanser', name: 'Daily cleanser (mild gel)' },
    { category: 'exfoliant', name: 'Refining exfoliant (mandelic acid)' },
    { category: 'mask', name: 'T-zone mask (clay)' },
    { category: 'serum', name: 'Balancing serum (niacinamide)' },
    { category: 'moisturizer', name: 'Balancing moisturizer (gel-cream)' },
    { category: 'spf', name: 'Daily SPF 30+ (lightweight)' },
  ],
  acne: [
    { category: 'cleanser', name: 'Clarifying cleanser (benzoyl peroxide)' },
    { category: 'exfoliant', name: 'Pore-clearing exfoliant (salicylic acid)' },
    { category: 'mask', name: 'Clarifying mask (sulfur)' },
    { category: 'serum', name: 'Clarifying serum (azelaic acid)' },
    { category: 'moisturizer', name: 'Light moisturizer (non-comedogenic)' },
    { category: 'spf', name: 'Daily SPF 30+ (oil-free)' },
  ],
  aging: [
    { category: 'serum', name: 'Renewing serum (retinol)', gentleName: 'Firming serum (peptides)' },
  ],
  pigmentation: [
    {
      category: 'serum',
      name: 'Brightening serum (vitamin C)',
      gentleName: 'Brightening serum (niacinamide)',
    },
    {
      category: 'spf',
      name: 'Tinted SPF 30+ (mineral)',
      gentleName: 'Tinted SPF 30+ (mineral zinc oxide)',
    },
  ],
  dehydration: [
    {
      category: 'mask',
      name: 'Hydrating mask (hyaluronic acid)',
      gentleName: 'Hydrating mask (oat and glycerin)',
    },
  ],
  gentle: [
    { category: 'cleanser', name: 'Gentle cleanser (fragrance-free)' },
    { category: 'mask', name: 'Calming mask (oat)' },
    { category: 'serum', name: 'Calming serum (panthenol)' },
    { category: 'moisturizer', name: 'Repairing moisturizer (barrier cream)' },
    { category: 'spf', name: 'Gentle SPF 30+ (zinc oxide)' },
  ],
};
