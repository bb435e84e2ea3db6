import { randomUUID } from 'node:crypto';
import { hash, hashSync, verify } from '@node-rs/argon2';
import { ApiError } from '../http/errors.js';
import { getOwnerPath } from '../storage/fileStore.js';

export function createAccountService({ database, cipher, getOwnerTable, fileDeletions, tokens }) {
  const insertUser = database.prepare(
    'INSERT INTO users (id, email_hash, password_hash) VALUES (?, ?, ?)',
  );
  const selectUser = database.prepare(
    'SELECT id, password_hash AS passwordHash FROM users WHERE email_hash = ?',
  );
  const updatePassword = database.prepare('UPDATE users SET password_hash = ? WHERE id = ?');
  const deleteUser = database.prepare('DELETE FROM users WHERE id = ?');

  // Verified for an unknown email, so that the response time does not reveal who has an account.
  const dummyPasswordHash = hashSync(randomUUID());

  const findUser = (email) => selectUser.get(cipher.hashSecret(email));

  const createSignInReply = (userId) => ({
    token: tokens.issueToken(userId),
    user: getOwnerTable(userId).getRecord('profile', userId),
  });

  const createUser = database.transaction(({ email, displayName, passwordHash }) => {
    if (findUser(email)) throw new ApiError('email_taken', 'This email already has an account');
    const id = randomUUID();
    const createdAt = new Date().toISOString();
    const profile = { id, email, displayName, businessName: null, createdAt, updatedAt: createdAt };
    insertUser.run(id, cipher.hashSecret(email), passwordHash);
    getOwnerTable(id).writeRecord('profile', id, profile);
    return createSignInReply(id);
  });

  async function signUp({ email, displayName, password }) {
    return createUser({ email, displayName, passwordHash: await hash(password) });
  }

  async function signIn({ email, password }) {
    const passwordHash = findUser(email)?.passwordHash ?? dummyPasswordHash;
    const isCorrect = await verify(passwordHash, password);
    // Read again: a reset or a deletion may have run during verification.
    const user = findUser(email);
    if (!isCorrect || user?.passwordHash !== passwordHash) {
      throw new ApiError('wrong_credentials', 'Wrong email or password');
    }
    return createSignInReply(user.id);
  }

  const replacePassword = database.transaction((userId, passwordHash) => {
    updatePassword.run(passwordHash, userId);
    tokens.revokeAllTokens(userId);
    return createSignInReply(userId);
  });

  async function deleteAccount(userId) {
    database.transaction(() => {
      fileDeletions.scheduleDeletion(getOwnerPath(userId));
      deleteUser.run(userId);
    })();
    await fileDeletions.purgeDeletedData();
  }

  return { findUser, signUp, signIn, replacePassword, deleteAccount };
}
