import { randomInt, timingSafeEqual } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { RESET_CODE_LENGTH, RESET_CODE_LIFETIME_MINUTES } from '@skinloupe/domain/limits.js';
import { ApiError } from '../http/errors.js';
import { buildResetMessage } from '../mail/messages.js';

const MAX_CODE_ATTEMPTS = 5;

export function createPasswordResetService({ database, cipher, mailer, logger, accounts }) {
  const upsertCode = database.prepare(`
    INSERT INTO reset_codes (owner_id, code_hash, expires_at) VALUES (?, ?, ?)
    ON CONFLICT DO UPDATE
    SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`);
  const consumeAttempt = database.prepare(`
    UPDATE reset_codes SET attempt_count = attempt_count + 1
    WHERE owner_id = ? AND expires_at > ? AND attempt_count < ?
    RETURNING code_hash AS codeHash`);
  const deleteCode = database.prepare('DELETE FROM reset_codes WHERE owner_id = ?');

  async function sendResetCode(email) {
    const user = accounts.findUser(email);
    if (!user) return;
    const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
    const expiresAt = Date.now() + RESET_CODE_LIFETIME_MINUTES * 60_000;
    upsertCode.run(user.id, cipher.hashSecret(code), expiresAt);
    try {
      await mailer.sendMail(buildResetMessage(email, code));
    } catch (error) {
      logger.error({ reason: error.message }, 'reset code not sent');
    }
  }

  async function confirmReset({ email, code, password }) {
    // Hashing first makes every outcome take about the same time.
    const passwordHash = await hash(password);
    const user = accounts.findUser(email);
    const row = user && consumeAttempt.get(user.id, Date.now(), MAX_CODE_ATTEMPTS);
    if (!row || !timingSafeEqual(row.codeHash, cipher.hashSecret(code))) {
      throw new ApiError('invalid', 'That code is wrong, used or expired');
    }
    deleteCode.run(user.id);
    return accounts.replacePassword(user.id, passwordHash);
  }

  return { sendResetCode, confirmReset };
}
