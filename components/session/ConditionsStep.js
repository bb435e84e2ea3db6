import { CONDITIONS, SEVERITIES } from '../../domain/conditions.js';
import { MAX_TEXT_LENGTH } from '../../domain/limits.js';
import { isCompleted } from '../../domain/session.js';
import Badge from '../ui/Badge.js';
import Card from '../ui/Card.js';
import ChoiceGroup, { listOptions } from '../ui/ChoiceGroup.js';
import TextField from '../ui/TextField.js';
import AssessmentStep from './AssessmentStep.js';

function ConditionCard({ condition, severity, notes, previousSeverity, isLocked, editor }) {
  const { label, descriptions } = CONDITIONS[condition];
  const options = listOptions(SEVERITIES).map((option) => ({
    ...option,
    description: descriptions[option.value],
  }));

  const updateRating = (changes) =>
    editor.updateAssessment(({ conditions }) => ({
      conditions: { ...conditions, [condition]: { ...conditions[condition], ...changes } },
    }));

  return (
    <Card
      title={label}
      accessory={previousSeverity && <Badge label={`Last visit: ${previousSeverity}`} />}
    >
      <ChoiceGroup
        label={label}
        options={options}
        value={severity}
        isDisabled={isLocked}
        onChange={(value) => updateRating({ severity: value })}
      />
      {(!isLocked || notes !== '') && (
        <TextField
          multiline
          isLabelHidden
          label={`${label} notes`}
          placeholder="Notes"
          hint="Shown on report"
          maxLength={MAX_TEXT_LENGTH}
          readOnly={isLocked}
          value={notes}
          onChangeText={(text) => updateRating({ notes: text })}
        />
      )}
    </Card>
  );
}

export default function ConditionsStep(stepProps) {
  const { visit, previousVisit, editor } = stepProps;
  return (
    <AssessmentStep {...stepProps}>
      {Object.keys(CONDITIONS).map((condition) => (
        <ConditionCard
          key={condition}
          condition={condition}
          {...visit.session.conditions[condition]}
          previousSeverity={previousVisit?.session.conditions[condition].severity}
          isLocked={isCompleted(visit.session)}
          editor={editor}
        />
      ))}
    </AssessmentStep>
  );
}
