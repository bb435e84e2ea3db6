import {
  resetConfirmationSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from '@skinloupe/domain/accountSchemas.js';
import { Router } from 'express';
import { createAuthLimiters } from '../http/rateLimits.js';

/** The routes that need no token. */
export function createAuthRouter({ accounts, passwordResets }) {
  const router = Router();
  const limiters = createAuthLimiters();
  router.use('/auth', limiters.perAddress);

  router.post('/auth/signup', async (request, response) => {
    response.status(201).json(await accounts.signUp(signUpSchema.parse(request.body)));
  });

  router.post('/auth/signin', limiters.wrongPasswords, async (request, response) => {
    response.json(await accounts.signIn(signInSchema.parse(request.body)));
  });

  router.post('/auth/reset', limiters.resetRequests, async (request, response) => {
    const { email } = resetRequestSchema.parse(request.body);
    // Replying first keeps the response and its timing independent of the account's existence.
    response.status(202).json({ status: 'accepted' });
    await passwordResets.sendResetCode(email);
  });

  router.post('/auth/reset/confirm', async (request, response) => {
    const confirmation = resetConfirmationSchema.parse(request.body);
    const reply = await passwordResets.confirmReset(confirmation);
    limiters.wrongPasswords.resetKey(confirmation.email);
    response.json(reply);
  });

  return router;
}
