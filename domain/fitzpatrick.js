export const FITZPATRICK_TYPES = {
  I: { minScore: 0, maxScore: 6, description: 'Always burns, does not tan' },
  II: { minScore: 7, maxScore: 13, description: 'Burns easily, tans a little' },
  III: { minScore: 14, maxScore: 20, description: 'Sometimes burns, tans gradually' },
  IV: { minScore: 21, maxScore: 27, description: 'Rarely burns, tans easily' },
  V: { minScore: 28, maxScore: 34, description: 'Very rarely burns, darkens quickly' },
  VI: { minScore: 35, maxScore: 40, description: 'Almost never burns, deeply pigmented' },
};

/** The index of an option is its score. */
export const FITZPATRICK_QUESTIONS = [
  {
    prompt: 'Eye color',
    options: [
      'Pale blue, gray or green',
      'Blue, gray or green',
      'Hazel or light brown',
      'Dark brown',
      'Near black',
    ],
  },
  {
    prompt: 'Natural hair color',
    options: ['Red', 'Blond', 'Chestnut or dark blond', 'Dark brown', 'Black'],
  },
  {
    prompt: 'Color of unexposed skin',
    options: ['Pinkish', 'Very pale', 'Beige', 'Light brown', 'Dark brown'],
  },
  { prompt: 'Freckles on unexposed skin', options: ['Many', 'Several', 'Few', 'Very few', 'None'] },
  {
    prompt: 'What happens after too much sun?',
    options: [
      'Painful, blisters and peels',
      'Blisters and peels',
      'Sometimes burns',
      'Rarely burns',
      'Never burns',
    ],
  },
  {
    prompt: 'How deeply does the skin tan?',
    options: ['Barely', 'Light', 'Medium', 'Deep', 'Very deep'],
  },
  {
    prompt: 'Does it darken within hours of sun?',
    options: ['Never', 'Seldom', 'Sometimes', 'Often', 'Always'],
  },
  {
    prompt: 'How does the face react to sun?',
    options: ['Very sensitive', 'Sensitive', 'Average', 'Resistant', 'Never reacts'],
  },
  {
    prompt: 'How long since the last tanning?',
    options: ['Over 3 months', '2–3 months', '1–2 months', '2–4 weeks', 'Under 2 weeks'],
  },
  {
    prompt: 'How often is the face in the sun?',
    options: ['Never', 'Seldom', 'Sometimes', 'Often', 'Always'],
  },
];

export const sumAnswers = (answers) => answers.reduce((total, score) => total + (score ?? 0), 0);

export const countUnanswered = (answers) => answers.filter((score) => score === null).length;

export function getFitzpatrickType(total) {
  return Object.keys(FITZPATRICK_TYPES).find((type) => total <= FITZPATRICK_TYPES[type].maxScore);
}

/** Returns the session fields to change. A changed answer clears the confirmed type. */
export function answerFitzpatrickQuestion(session, questionIndex, score) {
  if (session.fitzAnswers[questionIndex] === score) return {};
  const fitzAnswers = session.fitzAnswers.map((answer, index) =>
    index === questionIndex ? score : answer,
  );
  const fitzScore = countUnanswered(fitzAnswers) === 0 ? sumAnswers(fitzAnswers) : null;
  return { fitzAnswers, fitzScore, fitzType: null };
}
