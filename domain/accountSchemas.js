import { z } from 'zod';
import { emailSchema, nameSchema } from './fieldSchemas.js';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, RESET_CODE_LENGTH } from './limits.js';

// Keyboards encode an accented letter as one code point or two; NFC makes them one password.
const passwordTextSchema = z
  .string('Enter your password')
  .normalize('NFC')
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer`);

const newPasswordSchema = passwordTextSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

const resetCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`),
    `Enter the ${RESET_CODE_LENGTH}-digit code from the email`,
  );

export const passwordCheckSchema = z.object({
  password: passwordTextSchema.min(1, 'Enter your password'),
});

export const signInSchema = z.object({ email: emailSchema, ...passwordCheckSchema.shape });

export const signUpSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmationSchema = z.object({
  email: emailSchema,
  code: resetCodeSchema,
  password: newPasswordSchema,
});
