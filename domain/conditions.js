export const SEVERITIES = {
  none: { label: 'None', level: 0 },
  mild: { label: 'Mild', level: 1 },
  moderate: { label: 'Moderate', level: 2 },
  marked: { label: 'Marked', level: 3 },
};

export const CONDITIONS = {
  aging: {
    label: 'Aging',
    descriptions: {
      none: 'No lines',
      mild: 'Lines with expression',
      moderate: 'Lines at rest, some discoloration',
      marked: 'Lined throughout, sallow tone',
    },
  },
  acne: {
    label: 'Acne',
    descriptions: {
      none: 'Clear',
      mild: 'Clogged pores, an occasional pimple',
      moderate: 'Many clogged pores, some inflamed spots',
      marked: 'Widespread inflammation or cysts',
    },
  },
  pigmentation: {
    label: 'Pigmentation',
    descriptions: {
      none: 'Even tone',
      mild: 'A few faint spots',
      moderate: 'Distinct patches',
      marked: 'Dark, extensive patches',
    },
  },
  dehydration: {
    label: 'Dehydration',
    descriptions: {
      none: 'Plump',
      mild: 'Crinkles when lifted',
      moderate: 'Tight and dull, with fine lines',
      marked: 'Crepey or flaking',
    },
  },
  sensitization: {
    label: 'Sensitization',
    descriptions: {
      none: 'Calm',
      mild: 'A brief flush or sting',
      moderate: 'Lasting redness, frequent stinging',
      marked: 'Constant redness, stinging or peeling',
    },
  },
};

/** False for an unanswered `severity`. */
export const isSeverityAtLeast = (severity, minSeverity) =>
  Boolean(severity) && SEVERITIES[severity].level >= SEVERITIES[minSeverity].level;
