import Card from '../ui/Card.js';
import ChoiceGroup from '../ui/ChoiceGroup.js';

/** `question` is `{id, prompt, options}`. */
export default function QuestionCard({ question, value, isDisabled, onAnswer }) {
  return (
    <Card title={question.prompt}>
      <ChoiceGroup
        label={question.prompt}
        options={question.options}
        value={value}
        isDisabled={isDisabled}
        onChange={(answer) => onAnswer(question.id, answer)}
      />
    </Card>
  );
}
