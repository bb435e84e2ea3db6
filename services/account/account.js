import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../api.js';
import { openWorkspace } from '../workspace.js';
import { createKeychain } from './keychain.js';
import { createLock, DISABLED_LOCK } from './lock.js';
import { createPasswordVerifier } from './passwordVerifier.js';

/** Signs accounts in and out. `workspace` is non-null exactly while one is signed in. */
export function createAccount(device) {
  const state = createStore(() => ({ isRestored: false, workspace: null, notice: null }));
  const publicApi = createApi({ device });
  const keychain = createKeychain(device);
  const lock = createLock({ device, keychain });
  const runExclusive = pLimit(1);
  device.subscribeToAppState(lock.handleAppState);

  async function enterWorkspace(user) {
    const cipher = await keychain.loadCipher(user.id);
    // Empty once another account signs in, so that this workspace can never use its token.
    const getToken = () => {
      const credentials = keychain.getCredentials();
      return credentials?.user.id === user.id ? credentials.token : '';
    };
    const workspace = await openWorkspace({ device, user, cipher, getToken });
    workspace.sync.state.subscribe(({ error }) => {
      if (error?.code === 'account_deleted') eraseDeletedAccount(workspace);
    });
    state.setState({ workspace, notice: null });
  }

  async function leaveWorkspace(workspace, { shouldKeepData, notice = null }) {
    if (state.getState().workspace !== workspace) return;
    state.setState({ workspace: null, notice });
    await workspace.close();
    if (!shouldKeepData) await keychain.eraseAccount(workspace.userId);
    await keychain.removeCredentials();
    lock.resetLock({ isAuthenticated: false });
    await device.temporaryFiles.removePath('');
    await device.clearLibraryCaches();
  }

  function eraseDeletedAccount(workspace) {
    const notice = 'The account was deleted, and its data was removed from this phone.';
    return runExclusive(leaveWorkspace, workspace, { shouldKeepData: false, notice });
  }

  async function restoreAccount() {
    if (state.getState().isRestored) return;
    await device.temporaryFiles.removePath('');
    const credentials = await keychain.loadCredentials();
    lock.resetLock({ isAuthenticated: false });
    if (credentials) await enterWorkspace(credentials.user);
    state.setState({ isRestored: true });
  }

  async function acceptToken({ token, user }, password) {
    const { workspace } = state.getState();
    const isRenewal = workspace?.userId === user.id;
    if (workspace && !isRenewal) await leaveWorkspace(workspace, { shouldKeepData: true });
    await keychain.ensureKey(user.id);
    await keychain.saveCredentials({
      user,
      token,
      passwordVerifier: await createPasswordVerifier(device, password),
      lock: isRenewal ? keychain.getCredentials().lock : DISABLED_LOCK,
    });
    lock.resetLock({ isAuthenticated: true });
    if (isRenewal) workspace.scheduler.restartSync();
    else await enterWorkspace(user);
  }

  const createAuthenticator = (requestToken) => async (fields) =>
    runExclusive(acceptToken, await requestToken(fields), fields.password);

  /** With `shouldKeepData`, the account's data stays encrypted here until it signs in again. */
  async function signOut({ shouldKeepData }) {
    const { token } = keychain.getCredentials();
    const { workspace } = state.getState();
    if (shouldKeepData) await workspace.store.persist();
    await runExclusive(leaveWorkspace, workspace, { shouldKeepData });
    // Signing out works offline. The token is gone from this phone, and expires on the server.
    await Promise.allSettled([createApi({ device, getToken: () => token }).signOut()]);
  }

  async function deleteAccount() {
    const { workspace } = state.getState();
    try {
      await workspace.api.deleteAccount();
    } catch (error) {
      // An earlier attempt succeeded, and its reply was lost.
      if (error.code !== 'account_deleted') throw error;
    }
    await eraseDeletedAccount(workspace);
  }

  return {
    state,
    lock,
    restoreAccount: () => runExclusive(restoreAccount),
    signUp: createAuthenticator(publicApi.signUp),
    signIn: createAuthenticator(publicApi.signIn),
    confirmReset: createAuthenticator(publicApi.confirmReset),
    requestReset: publicApi.requestReset,
    signOut,
    deleteAccount,
  };
}
