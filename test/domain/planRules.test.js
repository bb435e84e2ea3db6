import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CONDITIONS, SEVERITIES } from '../../domain/conditions.js';
import { FITZPATRICK_TYPES } from '../../domain/fitzpatrick.js';
import { HEALTH_FLAGS } from '../../domain/health.js';
import { listCautions, suggestPlan } from '../../domain/planRules.js';
import { REFERRAL_LINE } from '../../domain/postCare.js';
import { SKIN_TYPES } from '../../domain/skinType.js';
import { buildFindings } from '../support/records.js';

const listProductNames = (plan) => plan.products.map((product) => product.name);

describe('modalities', () => {
  test.each([
    [{}, 'steam mechanical-exfoliation massage'],
    [{ skinType: 'dry' }, 'enzyme-exfoliation massage'],
    [{ skinType: 'oily' }, 'steam mechanical-exfoliation'],
    [{ skinType: 'combination' }, 'steam enzyme-exfoliation'],
    [{ skinType: 'oily', acne: 'mild' }, 'steam mechanical-exfoliation'],
    [{ skinType: 'oily', acne: 'moderate' }, 'steam enzyme-exfoliation extractions high-frequency'],
    [
      { skinType: 'oily', acne: 'moderate', sensitization: 'moderate' },
      'extractions high-frequency',
    ],
    [{ acne: 'marked' }, 'enzyme-exfoliation extractions high-frequency'],
    [{ skinType: 'oily', aging: 'moderate' }, 'steam mechanical-exfoliation microcurrent'],
    [
      { skinType: 'oily', aging: 'moderate', healthFlags: ['pacemaker'] },
      'steam mechanical-exfoliation massage',
    ],
    [{ pigmentation: 'mild', fitzType: 'III' }, 'steam mechanical-exfoliation massage'],
    [{ pigmentation: 'mild', fitzType: 'IV' }, 'steam enzyme-exfoliation massage'],
    [{ skinType: 'dry', sensitization: 'marked' }, ''],
  ])('%j suggests "%s"', (findings, expected) => {
    expect(suggestPlan(buildFindings(findings)).plan.modalities.join(' ')).toBe(expected);
  });

  test.each([
    ['pacemaker', 'high-frequency microcurrent'],
    ['pregnancy', 'high-frequency microcurrent'],
    ['seizures', 'high-frequency microcurrent'],
    ['metal', 'high-frequency microcurrent'],
    ['isotretinoin', 'enzyme-exfoliation extractions'],
    ['retinoids', ''],
    ['blood-thinners', 'extractions'],
    [
      'recent-procedure',
      'steam enzyme-exfoliation extractions high-frequency microcurrent massage',
    ],
    ['rosacea', 'steam high-frequency'],
    ['asthma', 'steam'],
    ['medical-care', 'high-frequency microcurrent massage'],
    ['infection', 'steam enzyme-exfoliation extractions high-frequency microcurrent massage'],
  ])('with acne and aging, %s holds back "%s"', (flag, expected) => {
    const { heldBack } = suggestPlan(
      buildFindings({ acne: 'moderate', aging: 'moderate', healthFlags: [flag] }),
    );
    expect(heldBack.flatMap((item) => item.modality ?? []).join(' ')).toBe(expected);
  });
});

test('healthy skin gets one product in each category', () => {
  const categories = suggestPlan(buildFindings()).plan.products.map(({ category }) => category);
  expect(categories).toEqual(['cleanser', 'exfoliant', 'mask', 'serum', 'moisturizer', 'spf']);
});

test('pregnancy replaces the retinol serum with its gentle form', () => {
  const { plan, heldBack } = suggestPlan(
    buildFindings({ aging: 'moderate', healthFlags: ['pregnancy'] }),
  );
  expect(listProductNames(plan)).toContain('Firming serum (peptides)');
  expect(heldBack.at(-1)).toMatchObject({
    label: 'Renewing serum (retinol)',
    reason: 'Pregnant or nursing',
  });
});

test('marked acne puts the referral first in the cautions and the post-care', () => {
  const { plan, cautions } = suggestPlan(
    buildFindings({ acne: 'marked', pigmentation: 'mild', fitzType: 'V' }),
  );
  expect(cautions[0]).toMatch(/refer the client to a physician/);
  expect(plan.postCare[0]).toBe(REFERRAL_LINE);
});

test('an unasked health check is a caution', () => {
  expect(suggestPlan(buildFindings({ healthFlags: null })).cautions).toEqual([
    'Health check not recorded',
  ]);
});

test('cautions cover what the user added to the plan', () => {
  const plan = {
    modalities: ['galvanic'],
    products: [{ category: 'serum', name: 'Night RÉTINOL 1%' }],
  };
  expect(listCautions(buildFindings({ healthFlags: ['pregnancy'] }), plan)).toEqual([
    'Galvanic, Night RÉTINOL 1% are in the plan but not advised: Pregnant or nursing.',
  ]);
});

describe('for any assessment', () => {
  const pickKey = (definitions) => fc.constantFrom(...Object.keys(definitions));
  const atLeastMild = fc.constantFrom('mild', 'moderate', 'marked');
  const atLeastModerate = fc.constantFrom('moderate', 'marked');

  function checkSuggestions(overrides, assertSuggestion) {
    const findings = fc.record({
      skinType: pickKey(SKIN_TYPES),
      fitzType: pickKey(FITZPATRICK_TYPES),
      healthFlags: fc.subarray(Object.keys(HEALTH_FLAGS), { maxLength: 4 }),
      ...Object.fromEntries(
        Object.keys(CONDITIONS).map((condition) => [condition, pickKey(SEVERITIES)]),
      ),
      ...overrides,
    });
    const property = fc.property(findings, (values) => {
      assertSuggestion(suggestPlan(buildFindings(values)), values.healthFlags);
    });
    fc.assert(property, { numRuns: 1500, seed: 1 });
  }

  test.each([
    ['acne', 'extractions'],
    ['acne', 'high-frequency'],
    ['aging', 'microcurrent'],
  ])('%s gets %s unless a health flag holds it back', (condition, modality) => {
    checkSuggestions({ [condition]: atLeastModerate }, ({ plan, heldBack }, healthFlags) => {
      const reason = heldBack.find((item) => item.modality === modality)?.reason ?? '';
      const isHeldBackByFlag = healthFlags.some((flag) =>
        reason.includes(HEALTH_FLAGS[flag].label),
      );
      expect(plan.modalities.includes(modality)).toBe(!isHeldBackByFlag);
    });
  });

  test.each([
    ['pigmentation', /^Brightening serum/],
    ['pigmentation', /^Tinted SPF/],
    ['dehydration', /^Hydrating mask/],
  ])('%s gets a product matching %s', (condition, pattern) => {
    checkSuggestions({ [condition]: atLeastMild }, ({ plan }) => {
      expect(listProductNames(plan)).toContainEqual(expect.stringMatching(pattern));
    });
  });

  test('pigmentation on types IV to VI cautions against aggressive exfoliation', () => {
    checkSuggestions(
      { pigmentation: atLeastMild, fitzType: fc.constantFrom('IV', 'V', 'VI') },
      ({ cautions }) => {
        expect(cautions.join()).toMatch(/aggressive exfoliation/);
      },
    );
  });

  test('sensitization removes steam, mechanical exfoliation and strong ingredients', () => {
    checkSuggestions({ sensitization: atLeastModerate }, ({ plan }) => {
      expect(JSON.stringify(plan)).not.toMatch(
        /steam|mechanical|scrub|salicylic|lactic|mandelic|benzoyl|retinol/i,
      );
    });
  });

  test('nothing held back is in the plan or its title', () => {
    checkSuggestions({}, ({ plan, heldBack }) => {
      const planText = [plan.treatment, ...plan.modalities, ...listProductNames(plan)].join('\n');
      expect(heldBack.filter((item) => planText.includes(item.modality ?? item.label))).toEqual([]);
    });
  });

  test('every line has a reason', () => {
    checkSuggestions({}, ({ plan, reasons }) => {
      expect(
        [...plan.modalities, ...listProductNames(plan)].filter((line) => !reasons.get(line)),
      ).toEqual([]);
    });
  });

  test('there is at most one exfoliating acid', () => {
    checkSuggestions({}, ({ plan }) => {
      expect(
        listProductNames(plan).filter((name) => /salicylic|lactic|mandelic|glycolic/.test(name))
          .length,
      ).toBeLessThan(2);
    });
  });
});
