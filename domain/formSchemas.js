import { z } from 'zod';
import {
  allowEmpty,
  birthYearSchema,
  createKeySchema,
  emailSchema,
  nameSchema,
} from './fieldSchemas.js';
import { ANGLES, PHASES } from './photos.js';
import { RECORD_SCHEMAS } from './recordSchemas.js';

export const profileFormSchema = RECORD_SCHEMAS.profile.pick({
  displayName: true,
  businessName: true,
});

export const clientFormSchema = RECORD_SCHEMAS.clients
  .pick({ name: true, email: true, notes: true, isPractice: true })
  .extend({
    birthYear: allowEmpty(z.string().transform(Number).pipe(birthYearSchema)),
    isConsentGiven: z.boolean(),
  });

export const healthFormSchema = RECORD_SCHEMAS.clients.pick({ healthFlags: true, allergies: true });

export const emailFormSchema = z.object({ email: emailSchema });

export const nameFormSchema = z.object({ name: nameSchema });

/** Reads a photo slot from route parameters, which a link can set to anything. */
export const slotParamsSchema = z.object({
  phase: createKeySchema(PHASES).catch('before'),
  angle: createKeySchema(ANGLES).catch('front'),
  isExtra: z.stringbool().catch(false),
});
