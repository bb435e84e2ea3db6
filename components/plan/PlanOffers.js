import { useState } from 'react';
import { useDialog } from '../../contexts/DialogContext.js';
import { formatMonthDay } from '../../domain/dates.js';
import { copyPreviousPlan, rebasePlan } from '../../domain/planEditing.js';
import { listExcludedItems } from '../../domain/ruleMatching.js';
import { isCompleted } from '../../domain/session.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import { Row } from '../ui/Layout.js';

export function PreviousPlanOffer({ visit, previousVisit, findings, rules, onChange }) {
  const showDialog = useDialog();
  const [isCopied, setIsCopied] = useState(false);
  const date = formatMonthDay(previousVisit.session.sessionDate);

  const confirmReplacement = () =>
    showDialog({
      title: 'Replace this plan?',
      message: `Your edits give way to the plan from ${date}.`,
      confirmLabel: 'Replace plan',
    });

  async function copyPlan() {
    if (visit.plan && !(await confirmReplacement())) return;
    onChange(copyPreviousPlan(previousVisit.plan, findings));
    setIsCopied(true);
  }

  if (isCompleted(visit.session)) return null;
  if (!isCopied) {
    return (
      <Button
        label="Start from last plan"
        icon="time-outline"
        variant="secondary"
        onPress={copyPlan}
      />
    );
  }
  const omissions = listExcludedItems(rules, previousVisit.plan).map(
    ({ label, reason }) => `${label} was left out: ${reason}.`,
  );
  return (
    <Banner
      tone={omissions.length > 0 ? 'warning' : 'success'}
      title={`Started from the plan of ${date}`}
      message={omissions.length > 0 ? omissions : 'Nothing in it conflicts with today’s findings.'}
    />
  );
}

export function ChangedFindingsOffer({ plan, suggestion, onChange }) {
  const { updatedPlan, changes } = rebasePlan(plan, suggestion.plan);
  if (changes.length === 0) return null;
  return (
    <Banner tone="info" title="The findings changed. The rules now suggest:" message={changes}>
      <Row wraps gap="sm">
        <Button
          fills
          label="Apply changes"
          variant="secondary"
          onPress={() => onChange(updatedPlan)}
        />
        <Button
          fills
          label="Keep my plan"
          variant="secondary"
          onPress={() => onChange({ ...plan, baseline: suggestion.plan })}
        />
      </Row>
    </Banner>
  );
}
