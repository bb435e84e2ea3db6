import { MODALITIES } from './modalities.js';
import { suggestPostCare } from './postCare.js';
import { createProductLine, PRODUCT_CATEGORIES } from './products.js';
import {
  findModalityExclusion,
  findProductExclusion,
  listExcludedItems,
  matchRules,
  needsReferral,
  removeExcludedItems,
} from './ruleMatching.js';
import { SUGGESTED_PRODUCTS } from './suggestedProducts.js';

// Each condition can add its own line in these categories. The others hold a single line.
const MULTI_LINE_CATEGORIES = ['mask', 'serum'];

/** Returns a Map from modality to reason. Held-back modalities are still in it. */
function collectModalities(rules) {
  const reasons = new Map();
  for (const { modalities = [], fallback, replacement, reason, ...rule } of rules) {
    modalities.forEach((modality) => reasons.set(modality, reason));
    if (rule.isRemoval) rule.excludedModalities.forEach((modality) => reasons.delete(modality));
    if (replacement && reasons.delete(replacement.from)) reasons.set(replacement.to, reason);
    if (fallback && findModalityExclusion(rules, fallback.from)) {
      reasons.set(fallback.to, reason);
    } else if (fallback) {
      reasons.set(fallback.from, `${reason} (or ${fallback.to} instead)`);
    }
  }
  return reasons;
}

const filterByCategory = (lines, category) => lines.filter((line) => line.category === category);
const addReason = (lines, reason) => lines.map((line) => ({ ...line, reason }));
const getGentleForms = (lines) =>
  lines.filter((line) => line.gentleName).map((line) => ({ ...line, name: line.gentleName }));

/** Returns the lines of one category, each with its reason. Held-back lines are still in it. */
function collectProducts(rules, category) {
  const gentleDefaults = filterByCategory(SUGGESTED_PRODUCTS.gentle, category);
  const getRuleLines = (rule) =>
    addReason(filterByCategory(rule.products ?? [], category), rule.reason);

  const skinTypeLines = rules.filter((rule) => rule.when.skinType).flatMap(getRuleLines);
  const conditionLines = rules.filter((rule) => rule.when.condition).flatMap(getRuleLines);
  const candidates = conditionLines.length > 0 ? conditionLines : skinTypeLines;
  const lines = MULTI_LINE_CATEGORIES.includes(category) ? candidates : candidates.slice(-1);

  const gentleRule = rules.find((rule) => rule.needsGentleProducts);
  if (gentleRule) {
    const gentleForms = getGentleForms(lines);
    return gentleForms.length > 0 ? gentleForms : addReason(gentleDefaults, gentleRule.reason);
  }

  const excludedLines = lines.filter((line) => findProductExclusion(rules, line));
  const substitutes = getGentleForms(excludedLines);
  const isEmptied = lines.length > 0 && lines.length === excludedLines.length;
  if (isEmptied && substitutes.length === 0) {
    return [...lines, ...addReason(gentleDefaults, findProductExclusion(rules, lines[0]))];
  }
  return [...lines, ...substitutes];
}

/** Returns one line for each distinct reason. */
function describeConflicts(excludedItems) {
  return [...new Set(excludedItems.map((item) => item.reason))].map((reason) => {
    const labels = excludedItems.filter((item) => item.reason === reason).map((item) => item.label);
    return `${labels.join(', ')} ${labels.length === 1 ? 'is' : 'are'} in the plan but not advised: ${reason}.`;
  });
}

/** Returns the cautions for `plan`, suggested or edited, with the most urgent first. */
export function listCautions(findings, plan) {
  const rules = matchRules(findings);
  const cautionRules = rules.filter(
    ({ caution, cautionModalities }) =>
      caution && (cautionModalities?.some((id) => plan.modalities.includes(id)) ?? true),
  );
  return [
    ...cautionRules.filter((rule) => rule.isUrgent).map((rule) => rule.caution),
    ...describeConflicts(listExcludedItems(rules, plan)),
    ...cautionRules.filter((rule) => !rule.isUrgent).map((rule) => rule.caution),
    ...(findings.healthFlags ? [] : ['Health check not recorded']),
  ];
}

/**
 * Applies the rule table to `{skinType, fitzType, conditions, healthFlags}`.
 * `reasons` maps each modality id and product name to the finding behind it.
 */
export function suggestPlan(findings) {
  const rules = matchRules(findings);
  const modalityReasons = collectModalities(rules);
  const productLines = Object.keys(PRODUCT_CATEGORIES).flatMap((category) =>
    collectProducts(rules, category),
  );
  const unrestrictedPlan = {
    treatment: rules.findLast((rule) => rule.treatment)?.treatment ?? '',
    modalities: Object.keys(MODALITIES).filter((modality) => modalityReasons.has(modality)),
    products: productLines.map(createProductLine),
  };
  const allowedItems = removeExcludedItems(rules, unrestrictedPlan);
  const plan = {
    ...allowedItems,
    postCare: suggestPostCare(allowedItems.modalities, needsReferral(rules)),
    postCareNotes: '',
  };
  return {
    plan,
    reasons: new Map([...modalityReasons, ...productLines.map((line) => [line.name, line.reason])]),
    heldBack: listExcludedItems(rules, unrestrictedPlan),
    cautions: listCautions(findings, plan),
  };
}
