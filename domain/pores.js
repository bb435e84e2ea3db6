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

/** Returns the first zone without a shape, searching on from `zone`; or else `zone` itself. */
export function findNextZone(pores, zone) {
  const zones = Object.keys(PORE_ZONES);
  const index = zones.indexOf(zone);
  return [...zones.slice(index), ...zones.slice(0, index)].find((other) => !pores[other]) ?? zone;
}

/** Returns one line for each assessed zone. */
export function describePores(pores) {
  return Object.entries(PORE_ZONES)
    .filter(([zone]) => pores[zone])
    .map(([zone, { label }]) => `${label}: ${pores[zone]}`)
    .join('\n');
}
