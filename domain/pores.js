export const PORE_ZONES = {
  forehead: { label: 'Forehead' },
  nose: { label: 'Nose' },
  cheeks: { label: 'Cheeks' },
  chin: { label: 'Chin' },
};

export const PORE_SHAPES = {
  'fine/round': {
    label: 'Fine/round',
    description: 'Barely visible',
    meaning: 'Low or balanced oil',
  },
  'enlarged/round': {
    label: 'Enlarged/round',
    description: 'Open circles',
    meaning: 'Higher oil output',
  },
  'oval/elongated': {
    label: 'Oval/elongated',
    description: 'Teardrop shaped',
    meaning: 'Less elasticity or water',
  },
  congested: {
    label: 'Congested',
    description: 'Plugs and small bumps',
    meaning: 'Trapped oil and cells',
  },
};
