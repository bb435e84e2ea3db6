import { z } from 'zod';
import { CONDITIONS, SEVERITIES } from './conditions.js';
import {
  allowEmpty,
  birthYearSchema,
  createKeySchema,
  createListSchema,
  emailSchema,
  idSchema,
  nameSchema,
  textSchema,
  timestampSchema,
} from './fieldSchemas.js';
import { FITZPATRICK_QUESTIONS, FITZPATRICK_TYPES } from './fitzpatrick.js';
import { HEALTH_FLAGS } from './health.js';
import { MAX_LIST_LENGTH, MAX_NAME_LENGTH, MAX_UPLOAD_EDGE } from './limits.js';
import { ANGLES, PHASES } from './photos.js';
import { PORE_SHAPES, PORE_ZONES } from './pores.js';
import { PRODUCT_CATEGORIES } from './products.js';
import { STEP } from './session.js';
import { SKIN_TYPES } from './skinType.js';

const timestampOrNow = timestampSchema.default(() => new Date().toISOString());
const stepSchema = z.int().min(STEP.beforePhotos).max(STEP.review);
const healthFlagsSchema = allowEmpty(createListSchema(createKeySchema(HEALTH_FLAGS)));
const pixelCountSchema = z.int().min(1).max(MAX_UPLOAD_EDGE);
const textMapSchema = z
  .record(z.string().max(MAX_NAME_LENGTH), textSchema.nullable())
  .refine(
    (map) => Object.keys(map).length <= MAX_LIST_LENGTH,
    `Use ${MAX_LIST_LENGTH} entries or fewer`,
  )
  .default({});

/** An object with every key of `definitions`; omitted keys take the default of `valueSchema`. */
function createMapSchema(definitions, valueSchema) {
  const shape = Object.fromEntries(Object.keys(definitions).map((key) => [key, valueSchema]));
  return z.object(shape).prefault({});
}

const baseSchema = z.object({ id: idSchema, updatedAt: timestampOrNow });

const profileSchema = baseSchema.extend({
  displayName: nameSchema,
  businessName: allowEmpty(nameSchema),
});

const clientSchema = baseSchema.extend({
  name: nameSchema,
  email: allowEmpty(emailSchema),
  birthYear: allowEmpty(birthYearSchema),
  notes: textSchema.default(''),
  isPractice: z.boolean().default(false),
  consentAt: allowEmpty(timestampSchema),
  consentWithdrawnAt: allowEmpty(timestampSchema),
  healthFlags: healthFlagsSchema,
  allergies: textSchema.default(''),
  healthCheckedAt: allowEmpty(timestampSchema),
  createdAt: timestampOrNow,
});

const ratingSchema = z.preprocess(
  (rating) => rating ?? {},
  z.object({ severity: allowEmpty(createKeySchema(SEVERITIES)), notes: textSchema.default('') }),
);

const sessionSchema = baseSchema.extend({
  clientId: idSchema,
  status: z.enum(['draft', 'completed']).default('draft'),
  currentStep: stepSchema.default(STEP.beforePhotos),
  furthestStep: stepSchema.default(STEP.beforePhotos),
  sessionDate: z.iso.date(),
  healthFlags: healthFlagsSchema,
  skinType: allowEmpty(createKeySchema(SKIN_TYPES)),
  skinTypeAnswers: textMapSchema,
  fitzAnswers: z
    .array(z.int().min(0).max(4).nullable())
    .length(FITZPATRICK_QUESTIONS.length)
    .default(() => FITZPATRICK_QUESTIONS.map(() => null)),
  fitzScore: allowEmpty(z.int().min(0).max(FITZPATRICK_TYPES.VI.maxScore)),
  fitzType: allowEmpty(createKeySchema(FITZPATRICK_TYPES)),
  pores: createMapSchema(PORE_ZONES, allowEmpty(createKeySchema(PORE_SHAPES))),
  conditions: createMapSchema(CONDITIONS, ratingSchema.prefault({})),
  teachingNotes: textMapSchema,
  keptSteps: createListSchema(stepSchema).default([]),
  completedAt: allowEmpty(timestampSchema),
  createdAt: timestampOrNow,
});

export const productFieldsSchema = z.object({
  name: nameSchema,
  brand: allowEmpty(nameSchema),
  category: createKeySchema(PRODUCT_CATEGORIES),
});

export const productLineSchema = productFieldsSchema.extend({ usage: textSchema.default('') });

const planContentSchema = z.object({
  treatment: textSchema.default(''),
  modalities: createListSchema(textSchema).default([]),
  products: createListSchema(productLineSchema).default([]),
  postCare: createListSchema(textSchema).default([]),
  postCareNotes: textSchema.default(''),
});

const planSchema = baseSchema
  .extend({
    sessionId: idSchema,
    ...planContentSchema.shape,
    baseline: allowEmpty(planContentSchema),
  })
  .refine((plan) => plan.id === plan.sessionId, { path: ['sessionId'], error: 'Must equal id' });

const photoSchema = baseSchema
  .extend({
    clientId: idSchema,
    sessionId: idSchema,
    phase: createKeySchema(PHASES),
    angle: createKeySchema(ANGLES),
    isExtra: z.boolean().default(false),
    replacesId: allowEmpty(idSchema),
    width: pixelCountSchema,
    height: pixelCountSchema,
    takenAt: timestampOrNow,
  })
  .refine((photo) => photo.replacesId !== photo.id, {
    path: ['replacesId'],
    error: 'Must differ from id',
  });

/** The writable fields of each record kind, with parents before their children. */
export const RECORD_SCHEMAS = {
  profile: profileSchema,
  clients: clientSchema,
  products: baseSchema.extend(productFieldsSchema.shape),
  sessions: sessionSchema,
  plans: planSchema,
  photos: photoSchema,
};
