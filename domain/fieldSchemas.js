import { z } from 'zod';
import { MAX_LIST_LENGTH, MAX_NAME_LENGTH, MAX_TEXT_LENGTH, MIN_BIRTH_YEAR } from './limits.js';

// Forms show these messages beside the field; the API prefixes them with the field's path.
const EMAIL_MESSAGE = 'Enter an email address like name@example.com';
const BIRTH_YEAR_MESSAGE = `Enter a four-digit year from ${MIN_BIRTH_YEAR} to this year`;
const MAX_EMAIL_LENGTH = 254;

export const idSchema = z.uuid().toLowerCase();

export const timestampSchema = z.iso.datetime({ offset: true }).max(40);

export const textSchema = z
  .string()
  .max(MAX_TEXT_LENGTH, `Use ${MAX_TEXT_LENGTH} characters or fewer`);

export const nameSchema = z
  .string('Enter a name')
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`);

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const birthYearSchema = z
  .int(BIRTH_YEAR_MESSAGE)
  .min(MIN_BIRTH_YEAR, BIRTH_YEAR_MESSAGE)
  .refine((year) => year <= new Date().getFullYear(), BIRTH_YEAR_MESSAGE);

export const createKeySchema = (definitions) => z.enum(Object.keys(definitions));

export const createListSchema = (itemSchema) =>
  z.array(itemSchema).max(MAX_LIST_LENGTH, `Use ${MAX_LIST_LENGTH} entries or fewer`);

/** Makes `schema` optional: an omitted value or blank text becomes null. */
export function allowEmpty(schema) {
  const isBlank = (value) => typeof value === 'string' && value.trim() === '';
  return z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).default(null);
}
