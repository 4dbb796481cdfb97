import { compare, hash } from 'bcryptjs';
import {
  addFailedAttempt,
  clampLockoutUntil,
  getCooldownSeconds,
  isValidPasscode,
  NO_FAILED_ATTEMPTS,
} from '../domain/lock';
import {
  deletePasscodeRecord,
  loadPasscodeRecord,
  savePasscodeRecord,
} from '../storage/passcodeStorage';
import { readPasscodeState } from './storedState';

// Hermes interprets bcrypt: cost 8 takes about half a second, and each increment doubles it.
const BCRYPT_COST = 8;

export function createLockActions({ services, set, get }) {
  const { biometrics, clock, secureStore } = services;

  // A full disk must neither prevent unlocking nor disable the cooldown.
  async function saveAttemptState(changes) {
    try {
      await get().actions.updateSettings(changes);
    } catch {
      set({ settings: { ...get().settings, ...changes } });
    }
  }

  async function refreshBiometricType() {
    set({ biometricType: await biometrics.getEnrolledType().catch(() => null) });
  }

  async function refreshLockState() {
    await refreshBiometricType();
    set(await readPasscodeState(secureStore));
  }

  /** Shortens a cooldown that a clock change extended. */
  async function clampCooldown() {
    const storedValue = get().settings.lockoutUntil;
    const lockoutUntil = clampLockoutUntil(storedValue, clock.getNow());
    if (lockoutUntil !== storedValue) await saveAttemptState({ lockoutUntil });
  }

  async function verifyPasscode(passcode) {
    const { failedAttempts, lockoutUntil } = get().settings;
    if (getCooldownSeconds(lockoutUntil, clock.getNow()) > 0) return false;

    const record = await loadPasscodeRecord(secureStore).catch(() => null);
    if (!record) {
      await refreshLockState();
      return false;
    }
    const isCorrect = await compare(passcode, record.passcodeHash);
    // Saved before the result is shown, so killing the app does not avoid the count.
    await saveAttemptState(
      isCorrect ? NO_FAILED_ATTEMPTS : addFailedAttempt(failedAttempts, clock.getNow()),
    );
    return isCorrect;
  }

  function promptBiometrics() {
    return biometrics.authenticate().catch(() => false);
  }

  async function verifyBiometrics() {
    const isVerified = get().settings.biometricEnabled && (await promptBiometrics());
    if (isVerified) await saveAttemptState(NO_FAILED_ATTEMPTS);
    return isVerified;
  }

  function unlockApp() {
    set({ isAuthenticated: true });
  }

  /** Sets or replaces the passcode and turns the lock on. */
  async function savePasscode(passcode) {
    if (!isValidPasscode(passcode)) throw new RangeError('passcode is not 4 to 6 digits');
    const passcodeLength = passcode.length;
    const passcodeHash = await hash(passcode, BCRYPT_COST);
    await savePasscodeRecord(secureStore, { passcodeHash, passcodeLength });
    set({ passcodeStatus: 'available', passcodeLength, isAuthenticated: true });
    await get().actions.updateSettings({ lockEnabled: true, ...NO_FAILED_ATTEMPTS });
  }

  /** Enabling prompts once, which also asks for the Face ID permission. */
  async function setBiometricEnabled(biometricEnabled) {
    if (biometricEnabled && !(await promptBiometrics())) return;
    await get().actions.updateSettings({ biometricEnabled });
  }

  async function disableLock() {
    await get().actions.updateSettings({ lockEnabled: false, biometricEnabled: false });
    await deletePasscodeRecord(secureStore);
    await refreshLockState();
  }

  return {
    refreshBiometricType,
    refreshLockState,
    clampCooldown,
    verifyPasscode,
    verifyBiometrics,
    unlockApp,
    savePasscode,
    setBiometricEnabled,
    disableLock,
  };
}
