import {
  answerFitzpatrickQuestion,
  FITZPATRICK_QUESTIONS,
  FITZPATRICK_TYPES,
  getFitzpatrickType,
} from '../../domain/fitzpatrick.js';
import { isCompleted } from '../../domain/session.js';
import Card from '../ui/Card.js';
import ChoiceGroup from '../ui/ChoiceGroup.js';
import AssessmentStep from './AssessmentStep.js';
import QuestionList from './QuestionList.js';

const QUESTIONS = FITZPATRICK_QUESTIONS.map(({ prompt, options }, index) => ({
  id: index,
  prompt: `${index + 1}. ${prompt}`,
  options: options.map((label, score) => ({ value: score, label, score })),
}));

const FINDING = {
  isStarted: ({ fitzType, fitzAnswers }) =>
    fitzType !== null || fitzAnswers.some((score) => score !== null),
  getName: ({ fitzType }) => `Type ${fitzType}`,
  describe: ({ fitzType }) => `Type ${fitzType}. ${FITZPATRICK_TYPES[fitzType].description}.`,
};

function listTypeOptions(fitzScore) {
  const suggestedType = fitzScore === null ? null : getFitzpatrickType(fitzScore);
  return Object.entries(FITZPATRICK_TYPES).map(([type, { description }]) => ({
    value: type,
    label: `Type ${type}`,
    description,
    note: type === suggestedType ? 'Matches the total' : null,
  }));
}

export default function FitzpatrickStep(stepProps) {
  const { visit, editor } = stepProps;
  const { fitzAnswers, fitzScore, fitzType } = visit.session;
  const isLocked = isCompleted(visit.session);

  const answerQuestion = (index, score) =>
    editor.updateAssessment((session) => answerFitzpatrickQuestion(session, index, score));

  return (
    <AssessmentStep {...stepProps} finding={FINDING}>
      <QuestionList
        questions={QUESTIONS}
        answers={fitzAnswers}
        isDisabled={isLocked}
        onAnswer={answerQuestion}
      />
      <Card title="Confirm or override" icon="sunny-outline">
        <ChoiceGroup
          label="Fitzpatrick type"
          options={listTypeOptions(fitzScore)}
          value={fitzType}
          isDisabled={isLocked}
          onChange={(value) => editor.updateAssessment(() => ({ fitzType: value }))}
        />
      </Card>
    </AssessmentStep>
  );
}
