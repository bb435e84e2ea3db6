import { listHealthReminders } from '../domain/health.js';
import { resolvePlan } from '../domain/planEditing.js';
import { listCautions, suggestPlan } from '../domain/planRules.js';
import { matchRules } from '../domain/ruleMatching.js';
import { getFindings } from '../domain/session.js';

/** Returns the visit's plan with the suggestion, rules and cautions for the current findings. */
export function usePlan(client, visit) {
  const findings = getFindings(client, visit.session);
  const suggestion = suggestPlan(findings);
  const plan = resolvePlan(visit.plan, suggestion.plan);
  return {
    findings,
    suggestion,
    plan,
    rules: matchRules(findings),
    cautions: [...listCautions(findings, plan), ...listHealthReminders(client, visit.session)],
  };
}
