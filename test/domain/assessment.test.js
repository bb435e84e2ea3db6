import { describe, expect, test } from 'vitest';
import { answerFitzpatrickQuestion, getFitzpatrickType } from '../../domain/fitzpatrick.js';
import { findNextZone } from '../../domain/pores.js';
import { keepStep, listMissingSteps, STEP } from '../../domain/session.js';
import { suggestSkinType } from '../../domain/skinType.js';
import { ASSESSMENT, buildPhoto, buildSession } from '../support/records.js';

describe('Fitzpatrick', () => {
  test.each([
    ['I', 0, 6],
    ['II', 7, 13],
    ['III', 14, 20],
    ['IV', 21, 27],
    ['V', 28, 34],
    ['VI', 35, 40],
  ])('type %s covers totals %i to %i', (type, minScore, maxScore) => {
    expect([getFitzpatrickType(minScore), getFitzpatrickType(maxScore)]).toEqual([type, type]);
  });

  test('there is no score until all ten questions are answered', () => {
    expect(answerFitzpatrickQuestion(buildSession(), 0, 4).fitzScore).toBeNull();
  });

  test('a changed answer clears the confirmed type', () => {
    expect(answerFitzpatrickQuestion(ASSESSMENT, 0, 0)).toMatchObject({
      fitzScore: 20,
      fitzType: null,
    });
  });

  test('a repeated answer changes nothing', () => {
    expect(answerFitzpatrickQuestion(ASSESSMENT, 0, ASSESSMENT.fitzAnswers[0])).toEqual({});
  });
});

test.each([
  [{}, null],
  [{ tZone: null }, null],
  [{ tZone: 'oily', cheeks: 'oily' }, 'oily'],
  [{ tZone: 'oily', cheeks: 'neutral', pores: 'oily' }, 'oily'],
  [{ afterCleansing: 'dry', texture: 'dry' }, 'dry'],
  [{ tZone: 'oily', cheeks: 'dry' }, 'combination'],
  [{ tZone: 'neutral', cheeks: 'oily' }, 'combination'],
  [{ tZone: 'oily', cheeks: 'oily', texture: 'dry' }, 'normal'],
  [{ tZone: 'neutral', cheeks: 'dry' }, 'normal'],
])('answers %j suggest skin type %s', (answers, expected) => {
  expect(suggestSkinType(answers)).toBe(expected);
});

test('the next pore zone wraps around to one that is unanswered', () => {
  expect(findNextZone({ ...ASSESSMENT.pores, nose: null }, 'chin')).toBe('nose');
});

test('keeping a step copies its fields alone and records the step', () => {
  expect(keepStep(buildSession(), ASSESSMENT, STEP.pores)).toEqual({
    pores: ASSESSMENT.pores,
    keptSteps: [STEP.pores],
  });
});

describe('completion', () => {
  const photos = [buildPhoto()];

  test('an empty session lacks steps 1 to 5', () => {
    const missingSteps = listMissingSteps({ session: buildSession(), photos: [] });
    expect(missingSteps.map(({ step }) => step)).toEqual([1, 2, 3, 4, 5]);
  });

  test('a full assessment with one before photo lacks nothing', () => {
    expect(listMissingSteps({ session: ASSESSMENT, photos })).toEqual([]);
  });

  test('an after photo does not count as a before photo', () => {
    const visit = { session: ASSESSMENT, photos: [buildPhoto({ phase: 'after' })] };
    expect(listMissingSteps(visit)).toMatchObject([{ step: STEP.beforePhotos }]);
  });

  test('a missing pore zone is named', () => {
    const session = { ...ASSESSMENT, pores: { ...ASSESSMENT.pores, chin: null } };
    expect(listMissingSteps({ session, photos })).toEqual([
      { step: STEP.pores, detail: 'Pick a shape for chin' },
    ]);
  });
});
