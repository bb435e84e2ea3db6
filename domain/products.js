import { normalizeText } from './text.js';

export const PRODUCT_CATEGORIES = {
  cleanser: { label: 'Cleanser', pluralLabel: 'Cleansers', defaultUsage: 'AM and PM' },
  exfoliant: { label: 'Exfoliant', pluralLabel: 'Exfoliants', defaultUsage: 'Weekly' },
  mask: { label: 'Mask', pluralLabel: 'Masks', defaultUsage: 'Weekly' },
  serum: { label: 'Serum', pluralLabel: 'Serums', defaultUsage: 'AM' },
  moisturizer: { label: 'Moisturizer', pluralLabel: 'Moisturizers', defaultUsage: 'AM and PM' },
  spf: { label: 'SPF', pluralLabel: 'SPF', defaultUsage: 'AM' },
};

export const USAGE_SHORTCUTS = ['AM', 'PM', 'AM and PM', 'Weekly'];

// Traits are matched in the product name, so the rules also cover the user's own products.
const TRAIT_PATTERNS = {
  scrub: /scrub|polish|microderm/,
  salicylic: /salicyl|\bbhas?\b/,
  'exfoliating-acid': /salicyl|glycolic|lactic|mandelic|\b[abp]has?\b/,
  azelaic: /azelaic/,
  'benzoyl-peroxide': /benzoyl/,
  retinol: /retin(ol|al|oid|yl|oin| a\b)|adapalene/,
  hydroquinone: /hydroquinone/,
};

/** Returns the category of a product line and the ingredient traits that its name mentions. */
export function getProductTraits({ category, name }) {
  const normalizedName = normalizeText(name);
  const traits = Object.keys(TRAIT_PATTERNS).filter((trait) =>
    TRAIT_PATTERNS[trait].test(normalizedName),
  );
  return [category, ...traits];
}

/** Copies a product into a plan line, so that later library edits never change the plan. */
export function createProductLine({ category, name, brand = null, usage }) {
  const isRetinol = getProductTraits({ category, name }).includes('retinol');
  const defaultUsage = isRetinol ? 'PM' : PRODUCT_CATEGORIES[category].defaultUsage;
  return { category, name, brand, usage: usage ?? defaultUsage };
}

/** Returns every category in order, as its definition with `category` and `products`. */
export function groupByCategory(products) {
  return Object.entries(PRODUCT_CATEGORIES).map(([category, definition]) => ({
    ...definition,
    category,
    products: products.filter((product) => product.category === category),
  }));
}

export const isSameProduct = (left, right) =>
  left.category === right.category && left.name === right.name && left.brand === right.brand;

export const formatProductName = ({ brand, name }) => (brand ? `${brand} ${name}` : name);
