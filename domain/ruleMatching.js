import { CONDITIONS, isSeverityAtLeast, SEVERITIES } from './conditions.js';
import { HEALTH_FLAGS } from './health.js';
import { describeModality } from './modalities.js';
import { PLAN_RULES } from './planRuleTable.js';
import { formatProductName, getProductTraits } from './products.js';
import { SKIN_TYPES } from './skinType.js';

function matchesFindings(when, { skinType, fitzType, conditions, healthFlags }) {
  if (when.skinType) return when.skinType === skinType;
  if (when.healthFlag) return Boolean(healthFlags?.includes(when.healthFlag));
  if (when.fitzTypes && !when.fitzTypes.includes(fitzType)) return false;
  return isSeverityAtLeast(conditions[when.condition]?.severity, when.minSeverity);
}

function describeFinding(when, { fitzType, conditions }) {
  if (when.skinType) return `${SKIN_TYPES[when.skinType].label} skin`;
  if (when.healthFlag) return HEALTH_FLAGS[when.healthFlag].label;
  const severity = SEVERITIES[conditions[when.condition].severity].label;
  const finding = `${severity} ${CONDITIONS[when.condition].label.toLowerCase()}`;
  return when.fitzTypes ? `${finding} on Type ${fitzType}` : finding;
}

/** Returns the rules that apply, each with a `reason` that names the finding behind it. */
export function matchRules(findings) {
  return PLAN_RULES.filter((rule) => matchesFindings(rule.when, findings)).map((rule) => ({
    ...rule,
    reason: describeFinding(rule.when, findings),
  }));
}

const joinReasons = (rules) => [...new Set(rules.map((rule) => rule.reason))].join('; ') || null;

/** Returns the findings that exclude `modality`, or null. */
export function findModalityExclusion(rules, modality) {
  return joinReasons(rules.filter((rule) => rule.excludedModalities?.includes(modality)));
}

/** Returns the findings that exclude `product`, or null. */
export function findProductExclusion(rules, product) {
  const traits = getProductTraits(product);
  return joinReasons(
    rules.filter((rule) => rule.excludedTraits?.some((trait) => traits.includes(trait))),
  );
}

/** Lists the items of `plan` that `rules` exclude, as `{label, reason, modality | product}`. */
export function listExcludedItems(rules, plan) {
  const modalityItems = plan.modalities.map((modality) => ({
    modality,
    label: describeModality(modality).label,
    reason: findModalityExclusion(rules, modality),
  }));
  const productItems = plan.products.map((product) => ({
    product,
    label: formatProductName(product),
    reason: findProductExclusion(rules, product),
  }));
  return [...modalityItems, ...productItems].filter((item) => item.reason);
}

/** Drops what `rules` exclude, from the treatment title too. */
export function removeExcludedItems(rules, plan) {
  const areExtractionsExcluded = findModalityExclusion(rules, 'extractions');
  return {
    treatment: areExtractionsExcluded
      ? plan.treatment.replace(/ with extractions/i, '')
      : plan.treatment,
    modalities: plan.modalities.filter((modality) => !findModalityExclusion(rules, modality)),
    products: plan.products.filter((product) => !findProductExclusion(rules, product)),
  };
}

export const needsReferral = (rules) => rules.some((rule) => rule.needsReferral);
