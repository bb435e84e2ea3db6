import { subWeeks } from 'date-fns/subWeeks';
import { CONDITIONS, SEVERITIES } from '../../domain/conditions.js';
import { formatIsoDate } from '../../domain/dates.js';
import { getFitzpatrickType, sumAnswers } from '../../domain/fitzpatrick.js';
import { ANGLES, PHASES } from '../../domain/photos.js';
import { suggestPlan } from '../../domain/planRules.js';
import { getFindings, STEP } from '../../domain/session.js';
import { buildUploadForm, createApiClient } from '../apiClient.js';
import { renderPortrait } from './portrait.js';
import { SAMPLE_CLIENTS, SAMPLE_LOGIN, SAMPLE_PRODUCTS, SAMPLE_PROFILE } from './practice.js';

/** Just after a facial, skin is clearer, hydrated and a little flushed. */
function getLevelsAfterTreatment([aging, acne, pigmentation, , sensitization]) {
  return [aging, acne * 0.8, pigmentation, 0, sensitization + 0.4];
}

async function seedPhoto(api, { sample, session, levels, phase, angle }) {
  const { id } = await api.fetchBody('POST', '/photos', {
    clientId: session.clientId,
    sessionId: session.id,
    phase,
    angle,
    width: 1200,
    height: 1600,
    takenAt: session.completedAt,
  });
  const shownLevels = phase === 'after' ? getLevelsAfterTreatment(levels) : levels;
  const jpeg = await renderPortrait(sample.appearance, angle, shownLevels);
  await api.fetchBody('POST', `/photos/${id}/file`, buildUploadForm(jpeg));
}

async function seedVisit(api, sample, client, { weeksAgo, levels }) {
  const date = subWeeks(new Date(), weeksAgo);
  const { skinType, fitzAnswers, pores } = sample;
  const ratings = Object.keys(CONDITIONS).map((condition, index) => [
    condition,
    { severity: Object.keys(SEVERITIES)[levels[index]] },
  ]);
  const session = await api.fetchBody('POST', '/sessions', {
    clientId: client.id,
    sessionDate: formatIsoDate(date),
    status: 'completed',
    completedAt: date.toISOString(),
    currentStep: STEP.review,
    healthFlags: client.healthFlags,
    skinType,
    fitzAnswers,
    fitzScore: sumAnswers(fitzAnswers),
    fitzType: getFitzpatrickType(sumAnswers(fitzAnswers)),
    pores,
    conditions: Object.fromEntries(ratings),
  });
  await api.fetchBody(
    'PUT',
    `/plans/${session.id}`,
    suggestPlan(getFindings(client, session)).plan,
  );
  await Promise.all(
    Object.keys(PHASES).flatMap((phase) =>
      Object.keys(ANGLES).map((angle) => seedPhoto(api, { sample, session, levels, phase, angle })),
    ),
  );
}

/** Creates the sample account through the API, unless it already exists. */
export async function seedSamplePractice(apiUrl) {
  const signUp = await createApiClient(apiUrl).sendRequest('POST', '/auth/signup', {
    ...SAMPLE_LOGIN,
    ...SAMPLE_PROFILE,
  });
  if (signUp.status === 409) return;

  const api = createApiClient(apiUrl, signUp.body.token);
  await api.fetchBody('PUT', '/account', SAMPLE_PROFILE);
  for (const product of SAMPLE_PRODUCTS) await api.fetchBody('POST', '/products', product);
  for (const sample of SAMPLE_CLIENTS) {
    const consentAt = subWeeks(new Date(), sample.visits[0].weeksAgo).toISOString();
    const client = await api.fetchBody('POST', '/clients', {
      ...sample.fields,
      consentAt,
      healthCheckedAt: consentAt,
    });
    for (const visit of sample.visits) await seedVisit(api, sample, client, visit);
  }
}
