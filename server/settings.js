import { readFileSync } from 'node:fs';
import { z } from 'zod';

const isLoopback = (host) => /^(localhost|::1|127(\.\d+){3})$/.test(host);

function parseSmtpUrl(text) {
  const url = new URL(text);
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const secure = url.protocol === 'smtps:';
  return {
    host,
    port: Number(url.port) || (secure ? 465 : 587),
    secure,
    requireTLS: !isLoopback(host),
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
  };
}

const pemFileSchema = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch (error) {
    context.addIssue(`must name a readable PEM file (${error.code})`);
    return z.NEVER;
  }
});

const PORT_MESSAGE = 'must be a port number from 0 to 65535';
const KEY_MESSAGE = 'must be 64 hexadecimal digits';
const SENDER_MESSAGE = 'must be a sender such as "Skinloupe <reports@example.com>"';

const settingsSchema = z
  .object({
    DATA_DIR: z.string('must name the data directory'),
    DATA_KEY: z.string(KEY_MESSAGE).regex(/^[0-9a-f]{64}$/i, KEY_MESSAGE),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' })
      .transform(parseSmtpUrl),
    MAIL_FROM: z.string(SENDER_MESSAGE).regex(/\S@\S/, SENDER_MESSAGE),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number(PORT_MESSAGE).int().min(0).max(65535).default(4000),
    TLS_CERT: pemFileSchema.optional(),
    TLS_KEY: pemFileSchema.optional(),
    TRUST_PROXY: z.coerce
      .number('must be the number of proxies in front of the server, such as 1')
      .int()
      .min(1)
      .optional(),
  })
  .refine((settings) => Boolean(settings.TLS_CERT) === Boolean(settings.TLS_KEY), {
    path: ['TLS_CERT'],
    error: 'and TLS_KEY must be set together',
  })
  .refine((settings) => isLoopback(settings.HOST) || settings.TLS_CERT || settings.TRUST_PROXY, {
    path: ['HOST'],
    error: 'is not a loopback address, so set TLS_CERT and TLS_KEY, or TRUST_PROXY',
  });

/** Validates the environment. The error message names every wrong or missing setting. */
export function parseSettings(environment) {
  const nonEmptyValues = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const { data, error } = settingsSchema.safeParse(nonEmptyValues);
  if (error) {
    throw new Error(error.issues.map(({ path, message }) => `${path[0]} ${message}`).join('\n'));
  }
  return data;
}
