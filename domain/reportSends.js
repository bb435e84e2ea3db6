import { z } from 'zod';
import { allowEmpty, emailSchema, idSchema, nameSchema } from './fieldSchemas.js';

export const SEND_FAILURE_MESSAGES = {
  refused: 'The mail service did not accept the email. Nothing was sent.',
  unknown: 'No confirmation came back, so the email may already have been delivered.',
};

/** `contentHash` identifies what the PDF held, so that a phone can tell when it is outdated. */
export const sendRequestSchema = z.object({
  id: idSchema,
  toEmail: emailSchema,
  contentHash: allowEmpty(nameSchema),
});

/** `sends` is sorted oldest first. */
export const findLastDelivery = (sends) => sends.findLast((send) => send.status === 'sent');
