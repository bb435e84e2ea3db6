import Card from '../ui/Card.js';
import ChoiceGroup from '../ui/ChoiceGroup.js';

function QuestionCard({ question: { id, prompt, options }, value, isDisabled, onAnswer }) {
  return (
    <Card title={prompt}>
      <ChoiceGroup
        label={prompt}
        options={options}
        value={value}
        isDisabled={isDisabled}
        onChange={(answer) => onAnswer(id, answer)}
      />
    </Card>
  );
}

/** Each question is `{id, prompt, options}`, and `answers` is indexed by `id`. */
export default function QuestionList({ questions, answers, ...cardProps }) {
  return questions.map((question) => (
    <QuestionCard
      key={question.id}
      question={question}
      value={answers[question.id]}
      {...cardProps}
    />
  ));
}
