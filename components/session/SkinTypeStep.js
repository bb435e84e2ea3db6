import { isCompleted } from '../../domain/session.js';
import {
  explainSkinTypeSuggestion,
  SKIN_TYPE_QUESTIONS,
  SKIN_TYPES,
  suggestSkinType,
} from '../../domain/skinType.js';
import Banner from '../ui/Banner.js';
import Card from '../ui/Card.js';
import ChoiceGroup, { listOptions } from '../ui/ChoiceGroup.js';
import AssessmentStep from './AssessmentStep.js';
import QuestionList from './QuestionList.js';

const QUESTIONS = Object.entries(SKIN_TYPE_QUESTIONS).map(([id, { prompt, options }]) => ({
  id,
  prompt,
  options: Object.entries(options).map(([value, label]) => ({ value, label })),
}));

const FINDING = {
  isStarted: (session) => Boolean(session.skinType ?? suggestSkinType(session.skinTypeAnswers)),
  getName: (session) => session.skinType,
  describe: ({ skinType }) => `${SKIN_TYPES[skinType].label}. ${SKIN_TYPES[skinType].description}.`,
};

export default function SkinTypeStep(stepProps) {
  const { visit, editor } = stepProps;
  const { skinType, skinTypeAnswers } = visit.session;
  const isLocked = isCompleted(visit.session);
  const suggestedType = suggestSkinType(skinTypeAnswers);

  const answerQuestion = (id, answer) =>
    editor.updateAssessment((session) => ({
      skinTypeAnswers: { ...session.skinTypeAnswers, [id]: answer },
    }));

  return (
    <AssessmentStep {...stepProps} finding={FINDING}>
      <QuestionList
        questions={QUESTIONS}
        answers={skinTypeAnswers}
        isDisabled={isLocked}
        onAnswer={answerQuestion}
      />
      <Card title="Your assessment" icon="water-outline">
        {suggestedType && (
          <Banner
            tone="info"
            title={`The answers suggest ${suggestedType} skin`}
            message={`${explainSkinTypeSuggestion(skinTypeAnswers)} Your pick is what counts.`}
          />
        )}
        <ChoiceGroup
          label="Skin type"
          options={listOptions(SKIN_TYPES)}
          value={skinType}
          isDisabled={isLocked}
          onChange={(value) => editor.updateAssessment(() => ({ skinType: value }))}
        />
      </Card>
    </AssessmentStep>
  );
}
