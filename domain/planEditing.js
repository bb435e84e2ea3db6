import { describeModality } from './modalities.js';
import { REFERRAL_LINE, suggestPostCare } from './postCare.js';
import { createProductLine, isSameProduct } from './products.js';
import { matchRules, needsReferral, removeExcludedItems } from './ruleMatching.js';

const LIST_FIELDS = {
  modalities: { isSame: Object.is, getLabel: (modality) => describeModality(modality).label },
  products: { isSame: isSameProduct, getLabel: (product) => product.name },
};

const subtractItems = (items, others, isSame = Object.is) =>
  items.filter((item) => !others.some((other) => isSame(item, other)));

const hasReferral = (plan) => plan.postCare.includes(REFERRAL_LINE);

function setReferral(postCare, isDue) {
  const otherLines = subtractItems(postCare, [REFERRAL_LINE]);
  return isDue ? [REFERRAL_LINE, ...otherLines] : otherLines;
}

/**
 * Returns the plan to show. A plan is stored only once it is edited or its session is completed,
 * so until then it follows the findings. `baseline` is the suggestion that it was edited from.
 */
export function resolvePlan(storedPlan, suggestedPlan) {
  const { treatment, modalities, products, postCare, postCareNotes } = storedPlan ?? suggestedPlan;
  const baseline = storedPlan?.baseline ?? suggestedPlan;
  return { treatment, modalities, products, postCare, postCareNotes, baseline };
}

/**
 * Applies the difference between `plan.baseline` and `suggestedPlan` to an edited plan.
 * Returns `{updatedPlan, changes}`, where `changes` describes each difference.
 */
export function rebasePlan(plan, suggestedPlan) {
  const { baseline } = plan;
  const updatedPlan = { ...plan, baseline: suggestedPlan };
  const changes = [];
  if (plan.treatment === baseline.treatment && plan.treatment !== suggestedPlan.treatment) {
    updatedPlan.treatment = suggestedPlan.treatment;
    changes.push(`Change the treatment to ${suggestedPlan.treatment}`);
  }
  for (const [field, { isSame, getLabel }] of Object.entries(LIST_FIELDS)) {
    const newItems = subtractItems(suggestedPlan[field], baseline[field], isSame);
    const obsoleteItems = subtractItems(baseline[field], suggestedPlan[field], isSame);
    const keptItems = subtractItems(plan[field], obsoleteItems, isSame);
    const addedItems = subtractItems(newItems, plan[field], isSame);
    updatedPlan[field] = [...keptItems, ...addedItems];
    const removedItems = subtractItems(plan[field], keptItems);
    if (addedItems.length > 0) changes.push(`Add ${addedItems.map(getLabel).join(', ')}`);
    if (removedItems.length > 0) changes.push(`Remove ${removedItems.map(getLabel).join(', ')}`);
  }
  const isReferralDue = hasReferral(suggestedPlan);
  if (isReferralDue !== hasReferral(baseline) && isReferralDue !== hasReferral(plan)) {
    updatedPlan.postCare = setReferral(plan.postCare, isReferralDue);
    changes.push(`${isReferralDue ? 'Add' : 'Remove'} the physician referral`);
  }
  return {
    updatedPlan: setModalities(
      { ...updatedPlan, modalities: plan.modalities },
      updatedPlan.modalities,
    ),
    changes,
  };
}

/** Sets the modalities, and adds or removes the post-care lines that depend on the change. */
export function setModalities(plan, modalities) {
  const previousLines = suggestPostCare(plan.modalities);
  const currentLines = suggestPostCare(modalities);
  const addedLines = subtractItems(currentLines, [...previousLines, ...plan.postCare]);
  const keptLines = subtractItems(plan.postCare, subtractItems(previousLines, currentLines));
  return {
    ...plan,
    modalities,
    postCare: setReferral([...addedLines, ...keptLines], hasReferral(plan)),
  };
}

/** Adds a library product. It replaces the category's generic line if there is exactly one. */
export function addLibraryProduct(plan, { category, name, brand }) {
  const genericLines = plan.products.filter(
    (line) =>
      line.category === category &&
      plan.baseline.products.some((generic) => isSameProduct(generic, line)),
  );
  const replacedLines = genericLines.length === 1 ? genericLines : [];
  const newLine = createProductLine({ category, name, brand });
  return { ...plan, products: [...subtractItems(plan.products, replacedLines), newLine] };
}

/**
 * Copies the previous plan without its notes and without what today's findings exclude. It keeps
 * the previous baseline, so `rebasePlan` offers whatever today's findings add.
 */
export function copyPreviousPlan(previousPlan, findings) {
  const rules = matchRules(findings);
  const allowedItems = removeExcludedItems(rules, previousPlan);
  const { postCare } = setModalities(previousPlan, allowedItems.modalities);
  return {
    ...allowedItems,
    postCare: setReferral(postCare, needsReferral(rules)),
    postCareNotes: '',
    baseline: previousPlan.baseline,
  };
}
