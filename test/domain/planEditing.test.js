import { describe, expect, test } from 'vitest';
import { parseModality } from '../../domain/modalities.js';
import {
  addLibraryProduct,
  copyPreviousPlan,
  rebasePlan,
  resolvePlan,
  setModalities,
} from '../../domain/planEditing.js';
import { suggestPlan } from '../../domain/planRules.js';
import { REFERRAL_LINE } from '../../domain/postCare.js';
import { buildFindings } from '../support/records.js';

const buildSuggestion = (findings) => suggestPlan(buildFindings(findings)).plan;

function buildUntouchedPlan(findings) {
  const suggestion = buildSuggestion(findings);
  return { ...suggestion, baseline: suggestion };
}

describe('when the findings change', () => {
  const newSuggestion = buildSuggestion({ healthFlags: ['asthma'], aging: 'moderate' });
  const editedPlan = { ...buildUntouchedPlan(), modalities: ['steam', 'Gua sha'] };

  test('a plan that was never edited follows them', () => {
    expect(resolvePlan(null, newSuggestion)).toMatchObject(newSuggestion);
  });

  test('a stored plan stays', () => {
    expect(resolvePlan(editedPlan, newSuggestion)).toEqual(editedPlan);
  });

  test('the difference is described', () => {
    expect(rebasePlan(editedPlan, newSuggestion).changes).toEqual([
      'Add Microcurrent',
      'Remove Steam',
      'Add Renewing serum (retinol)',
      'Remove Protective serum (antioxidants)',
    ]);
  });

  test('post-care follows the modalities that the difference adds', () => {
    const massagePlan = setModalities(buildUntouchedPlan(), ['massage']);
    const { updatedPlan } = rebasePlan(massagePlan, buildSuggestion({ acne: 'marked' }));
    expect(updatedPlan.postCare.join()).toMatch(/^See a physician.*For 72 hours/);
  });

  test('applying the difference keeps the edits', () => {
    expect(rebasePlan(editedPlan, newSuggestion).updatedPlan.modalities).toEqual([
      'Gua sha',
      'microcurrent',
    ]);
  });
});

describe('the previous plan', () => {
  const previousPlan = {
    ...buildUntouchedPlan({ acne: 'marked' }),
    postCareNotes: 'Call me Friday',
  };

  test('loses what a health flag excludes today', () => {
    const plan = copyPreviousPlan(previousPlan, buildFindings({ healthFlags: ['isotretinoin'] }));
    expect(plan).toMatchObject({ treatment: 'Deep cleanse', modalities: ['high-frequency'] });
  });

  test('loses its notes', () => {
    expect(copyPreviousPlan(previousPlan, buildFindings()).postCareNotes).toBe('');
  });

  test('loses a referral that no longer applies', () => {
    expect(copyPreviousPlan(previousPlan, buildFindings()).postCare).not.toContain(REFERRAL_LINE);
  });
});

test('a library product replaces the generic line of its category', () => {
  const product = { id: 'library-id', category: 'serum', name: 'Retinol 0.3%', brand: 'Clearwell' };
  const serums = addLibraryProduct(buildUntouchedPlan(), product).products.filter(
    ({ category }) => category === 'serum',
  );
  expect(serums).toEqual([
    { category: 'serum', name: 'Retinol 0.3%', brand: 'Clearwell', usage: 'PM' },
  ]);
});

test('post-care follows the modalities', () => {
  const massagePlan = setModalities(buildUntouchedPlan(), ['massage']);
  expect(massagePlan.postCare.join()).not.toMatch(/waxing/);
  expect(setModalities(massagePlan, ['acid-peel']).postCare.join()).toMatch(/waxing/);
});

test.each([
  [' High Frequency ', 'high-frequency'],
  ['LED', 'led'],
  [' Gua sha ', 'Gua sha'],
])('the typed modality "%s" is stored as "%s"', (text, expected) => {
  expect(parseModality(text)).toBe(expected);
});
