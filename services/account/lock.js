import { createStore } from 'zustand/vanilla';
import { formatCount } from '../../domain/text.js';
import { UserError } from '../errors.js';
import { verifyPassword } from './passwordVerifier.js';

const BACKGROUND_TIMEOUT_MS = 5 * 60_000;
const FREE_ATTEMPT_COUNT = 3;
const INITIAL_DELAY_MS = 5000;
const MAX_DELAY_MS = 15 * 60_000;

export const DISABLED_LOCK = { isEnabled: false, failureCount: 0, failedAt: 0 };

function getAttemptDelay(failureCount) {
  if (failureCount < FREE_ATTEMPT_COUNT) return 0;
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - FREE_ATTEMPT_COUNT), MAX_DELAY_MS);
}

/** The biometric lock. `isCovered` hides the content while the app is not in the foreground. */
export function createLock({ device, keychain }) {
  const state = createStore(() => ({ isEnabled: false, isLocked: false, isCovered: false }));
  let backgroundedAt = null;

  const getSettings = () => keychain.getCredentials()?.lock ?? DISABLED_LOCK;

  const saveSettings = (changes) =>
    keychain.saveCredentials({
      ...keychain.getCredentials(),
      lock: { ...getSettings(), ...changes },
    });

  /** Only `background` starts the clock: a biometric prompt makes the app `inactive`. */
  function handleAppState(appState) {
    const { isEnabled } = state.getState();
    if (appState === 'background') backgroundedAt ??= device.getTime();
    if (appState === 'active' && backgroundedAt !== null) {
      const elapsedMs = device.getTime() - backgroundedAt;
      backgroundedAt = null;
      // A negative interval means that the clock was set back.
      const isExpired = elapsedMs < 0 || elapsedMs >= BACKGROUND_TIMEOUT_MS;
      if (isEnabled && isExpired) state.setState({ isLocked: true });
    }
    state.setState({ isCovered: isEnabled && appState !== 'active' });
  }

  /** Call whenever the credentials change. `isAuthenticated` is true after a password entry. */
  function resetLock({ isAuthenticated }) {
    const { isEnabled } = getSettings();
    state.setState({ isEnabled, isLocked: isEnabled && !isAuthenticated, isCovered: false });
  }

  async function setEnabled(isEnabled) {
    if (isEnabled && !(await device.biometrics.authenticate('Turn on biometric unlock'))) {
      throw new UserError('Not recognized, so biometric unlock stays off.');
    }
    await saveSettings({ isEnabled });
    state.setState({ isEnabled });
  }

  /** Returns whether the user was recognized. */
  async function unlockWithBiometrics() {
    const isRecognized = await device.biometrics.authenticate('Unlock Skinloupe');
    if (isRecognized) state.setState({ isLocked: false });
    return isRecognized;
  }

  async function unlockWithPassword(password) {
    const { failureCount, failedAt } = getSettings();
    const remainingMs = getAttemptDelay(failureCount) - Math.abs(device.getTime() - failedAt);
    if (remainingMs > 0) {
      const remaining = formatCount(Math.ceil(remainingMs / 1000), 'second');
      throw new UserError(`Too many tries. Try again in ${remaining}.`);
    }
    // Counted before the check, so that closing the app cannot undo a failure.
    await saveSettings({ failureCount: failureCount + 1, failedAt: device.getTime() });
    if (!(await verifyPassword(keychain.getCredentials().passwordVerifier, password))) {
      throw new UserError('Wrong password');
    }
    await saveSettings({ failureCount: 0 });
    state.setState({ isLocked: false });
  }

  return { state, handleAppState, resetLock, setEnabled, unlockWithBiometrics, unlockWithPassword };
}
