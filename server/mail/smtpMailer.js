import { once } from 'node:events';
import { createTransport } from 'nodemailer';

// Shorter than the app's upload timeout, so that the app receives the outcome.
const DEFAULT_TIMEOUT_MS = 20_000;
const PRE_DELIVERY_CODES = ['EDNS', 'ETLS', 'EAUTH', 'EENVELOPE'];

/** Omits the SMTP response text, which can quote the recipient's address into the log. */
class MailError extends Error {
  constructor({ code, responseCode, syscall }) {
    super(`SMTP delivery failed: code=${code} responseCode=${responseCode}`);
    const isRefused = responseCode || syscall === 'connect' || PRE_DELIVERY_CODES.includes(code);
    this.isOutcomeUnknown = !isRefused;
  }
}

async function rejectAfter(timeoutMs) {
  await once(AbortSignal.timeout(timeoutMs), 'abort');
  throw Object.assign(new Error(`No SMTP outcome after ${timeoutMs} ms`), { code: 'ETIMEDOUT' });
}

export function createSmtpMailer({ connection, from, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const transport = createTransport({
    ...connection,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  async function sendMail(message) {
    try {
      // The transport's timeouts apply to each stage; this one bounds their sum.
      await Promise.race([transport.sendMail({ from, ...message }), rejectAfter(timeoutMs)]);
    } catch (error) {
      throw new MailError(error);
    }
  }

  return { sendMail };
}
