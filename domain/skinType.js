export const SKIN_TYPES = {
  normal: { label: 'Normal', description: 'Balanced oil, smooth and comfortable' },
  dry: { label: 'Dry', description: 'Little oil, with tightness or flaking' },
  oily: { label: 'Oily', description: 'Shine and open pores across the face' },
  combination: { label: 'Combination', description: 'Oily in one zone, normal or dry elsewhere' },
};

export const SKIN_TYPE_QUESTIONS = {
  afterCleansing: {
    prompt: 'How does skin feel 1 hour after cleansing?',
    options: { dry: 'Tight', neutral: 'Comfortable', oily: 'Slick' },
  },
  tZone: {
    prompt: 'Shine on T-zone at midday?',
    options: { dry: 'Flaky', neutral: 'Matte', oily: 'Shiny' },
  },
  cheeks: {
    prompt: 'Shine on cheeks at midday?',
    options: { dry: 'Flaky', neutral: 'Matte', oily: 'Shiny' },
  },
  pores: {
    prompt: 'Where are pores visible?',
    options: { dry: 'Hardly any', neutral: 'Center only', oily: 'Widespread' },
  },
  texture: {
    prompt: 'How is the texture?',
    options: { dry: 'Rough, thin', neutral: 'Smooth', oily: 'Thick, greasy' },
  },
};

const countAnswers = (answers, value) =>
  Object.values(answers).filter((answer) => answer === value).length;

/** Returns a key of `SKIN_TYPES`, or null while nothing is answered. */
export function suggestSkinType(answers) {
  if (!Object.values(answers).some(Boolean)) return null;
  const balance = countAnswers(answers, 'oily') - countAnswers(answers, 'dry');
  if (balance >= 2) return 'oily';
  if (balance <= -2) return 'dry';
  const hasOneOilyZone = (answers.tZone === 'oily') !== (answers.cheeks === 'oily');
  return hasOneOilyZone ? 'combination' : 'normal';
}

export function explainSkinTypeSuggestion(answers) {
  const tally = `${countAnswers(answers, 'oily')} oily, ${countAnswers(answers, 'dry')} dry`;
  const explanations = {
    oily: `Oily answers lead by two or more (${tally}).`,
    dry: `Dry answers lead by two or more (${tally}).`,
    combination: `Only one of the T-zone and cheeks is shiny (${tally}).`,
    normal: `Neither oily nor dry answers lead by two (${tally}).`,
  };
  return explanations[suggestSkinType(answers)];
}
