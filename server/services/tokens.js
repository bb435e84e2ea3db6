import { randomBytes } from 'node:crypto';
import { ApiError } from '../http/errors.js';

const TOKEN_LIFETIME_MS = 90 * 24 * 60 * 60_000;

export function createTokenService({ database, cipher }) {
  const insertToken = database.prepare(
    'INSERT INTO tokens (token_hash, owner_id, expires_at) VALUES (?, ?, ?)',
  );
  const selectToken = database.prepare(
    'SELECT owner_id AS ownerId, expires_at AS expiresAt FROM tokens WHERE token_hash = ?',
  );
  const deleteToken = database.prepare('DELETE FROM tokens WHERE token_hash = ?');
  // The rows stay, so that these phones still learn of a later account deletion.
  const expireOwnerTokens = database.prepare('UPDATE tokens SET expires_at = 0 WHERE owner_id = ?');

  return {
    issueToken(ownerId) {
      const token = randomBytes(32).toString('base64url');
      insertToken.run(cipher.hashSecret(token), ownerId, Date.now() + TOKEN_LIFETIME_MS);
      return token;
    },

    /** Returns the id of the token's owner. */
    authenticateToken(token) {
      const row = selectToken.get(cipher.hashSecret(token));
      if (row?.ownerId === null) throw new ApiError('account_deleted', 'The account was deleted');
      if (!row || row.expiresAt <= Date.now()) {
        throw new ApiError('unauthorized', 'The bearer token is missing, revoked or expired');
      }
      return row.ownerId;
    },

    revokeToken: (token) => deleteToken.run(cipher.hashSecret(token)),
    revokeAllTokens: (ownerId) => expireOwnerTokens.run(ownerId),
  };
}
