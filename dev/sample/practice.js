// A fictional practice for trying the app. Its portraits are drawn by portrait.js.

export const SAMPLE_LOGIN = { email: 'sample@skinloupe.example', password: 'sample-practice' };

export const SAMPLE_PROFILE = { displayName: 'Robin Hale', businessName: 'Juniper Skin Studio' };

export const SAMPLE_PRODUCTS = [
  { category: 'cleanser', brand: 'Juniper', name: 'Oat Milk Cleanser' },
  { category: 'cleanser', brand: 'Clearwell', name: 'Salicylic Gel Wash' },
  { category: 'exfoliant', brand: 'Juniper', name: 'Papaya Enzyme Powder' },
  { category: 'mask', brand: 'Juniper', name: 'Overnight Water Mask' },
  { category: 'serum', brand: 'Clearwell', name: 'Niacinamide 5%' },
  { category: 'serum', brand: 'Clearwell', name: 'Retinol 0.3%' },
  { category: 'moisturizer', brand: 'Juniper', name: 'Barrier Cream' },
  { category: 'spf', brand: 'Solace', name: 'Tinted Mineral SPF 50' },
];

/** A visit's `levels` are the severities of aging, acne, pigmentation, dehydration, sensitization. */
export const SAMPLE_CLIENTS = [
  {
    fields: { name: 'Amara Okafor', email: 'amara@example.com', birthYear: 1997, healthFlags: [] },
    appearance: {
      skin: '#8F5B3E',
      shade: '#6F4029',
      lips: '#7B3F38',
      hair: '#1F1715',
      iris: '#2F1C12',
      backdrop: '#C9D3D6',
    },
    skinType: 'oily',
    fitzAnswers: [3, 4, 3, 4, 3, 3, 3, 3, 1, 2],
    pores: {
      forehead: 'congested',
      nose: 'enlarged/round',
      cheeks: 'enlarged/round',
      chin: 'congested',
    },
    visits: [
      { weeksAgo: 19, levels: [0, 3, 2, 1, 0] },
      { weeksAgo: 14, levels: [0, 2, 2, 1, 1] },
      { weeksAgo: 9, levels: [0, 2, 1, 0, 0] },
      { weeksAgo: 4, levels: [0, 1, 1, 0, 0] },
    ],
  },
  {
    fields: {
      name: 'Hélène Marchand',
      email: 'helene@example.com',
      birthYear: 1964,
      healthFlags: ['pacemaker'],
      allergies: 'Aspirin',
      notes: 'Prefers unscented products.',
    },
    appearance: {
      skin: '#F2D2BF',
      shade: '#DDAE97',
      lips: '#C9807C',
      hair: '#B9B0A6',
      iris: '#5F7F8C',
      backdrop: '#B8C6CE',
    },
    skinType: 'dry',
    fitzAnswers: [1, 1, 1, 2, 1, 1, 1, 1, 0, 1],
    pores: {
      forehead: 'fine/round',
      nose: 'fine/round',
      cheeks: 'oval/elongated',
      chin: 'fine/round',
    },
    visits: [
      { weeksAgo: 14, levels: [2, 0, 1, 3, 2] },
      { weeksAgo: 8, levels: [2, 0, 1, 2, 1] },
      { weeksAgo: 2, levels: [2, 0, 1, 0, 0] },
    ],
  },
  {
    fields: { name: 'Priya Nair', email: 'priya@example.com', birthYear: 1986, healthFlags: [] },
    appearance: {
      skin: '#C68E66',
      shade: '#A66D49',
      lips: '#A25B52',
      hair: '#2A1E1B',
      iris: '#3D2416',
      backdrop: '#CDD3CB',
    },
    skinType: 'combination',
    fitzAnswers: [3, 4, 3, 3, 3, 2, 2, 2, 0, 2],
    pores: {
      forehead: 'enlarged/round',
      nose: 'congested',
      cheeks: 'fine/round',
      chin: 'fine/round',
    },
    visits: [
      { weeksAgo: 17, levels: [1, 1, 3, 1, 0] },
      { weeksAgo: 9, levels: [1, 0, 2, 1, 0] },
      { weeksAgo: 1, levels: [1, 0, 1, 0, 0] },
    ],
  },
  {
    fields: { name: 'Mei Tanaka', birthYear: 2004, isPractice: true, healthFlags: [] },
    appearance: {
      skin: '#EBC5A2',
      shade: '#D2A47E',
      lips: '#C57F72',
      hair: '#30241F',
      iris: '#3A2519',
      backdrop: '#C4CAD6',
    },
    skinType: 'normal',
    fitzAnswers: [3, 4, 2, 3, 2, 1, 1, 2, 0, 1],
    pores: {
      forehead: 'fine/round',
      nose: 'enlarged/round',
      cheeks: 'fine/round',
      chin: 'fine/round',
    },
    visits: [{ weeksAgo: 3, levels: [0, 1, 0, 2, 0] }],
  },
];
