import { useMemo } from 'react';
import { resolvePlan } from '../domain/planEditing.js';
import { listCautions, suggestPlan } from '../domain/planRules.js';
import { matchRules } from '../domain/ruleMatching.js';
import { getFindings } from '../domain/session.js';

/** Returns the visit's plan with the suggestion, rules and cautions for the current findings. */
export function usePlan(client, visit) {
  const { session } = visit;
  const analysis = useMemo(() => {
    const findings = getFindings(client, session);
    return { findings, rules: matchRules(findings), suggestion: suggestPlan(findings) };
  }, [client, session]);

  const plan = resolvePlan(visit, analysis.suggestion.plan);
  return { ...analysis, plan, cautions: listCautions(analysis.findings, plan) };
}
