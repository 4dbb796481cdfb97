export const MIN_PASSCODE_LENGTH = 4;
export const MAX_PASSCODE_LENGTH = 6;
export const NO_FAILED_ATTEMPTS = { failedAttempts: 0, lockoutUntil: null };

const MAX_FAILED_ATTEMPTS = 5;
const COOLDOWN_MS = 30_000;
const BACKGROUND_TIMEOUT_MS = 60_000;
const PASSCODE_PATTERN = new RegExp(`^\\d{${MIN_PASSCODE_LENGTH},${MAX_PASSCODE_LENGTH}}$`);

export function isValidPasscode(passcode) {
  return PASSCODE_PATTERN.test(passcode);
}

/** A negative `elapsedMs` means that the clock was set back, so the duration is unknown. */
export function exceedsBackgroundTimeout(elapsedMs) {
  return elapsedMs < 0 || elapsedMs > BACKGROUND_TIMEOUT_MS;
}

function getCooldownEnd(now) {
  return new Date(now.getTime() + COOLDOWN_MS).toISOString();
}

export function addFailedAttempt(failedAttempts, now) {
  return failedAttempts + 1 >= MAX_FAILED_ATTEMPTS
    ? { failedAttempts: 0, lockoutUntil: getCooldownEnd(now) }
    : { failedAttempts: failedAttempts + 1, lockoutUntil: null };
}

/** Limits `lockoutUntil` to COOLDOWN_MS after `now`; it is later if the clock was set back. */
export function clampLockoutUntil(lockoutUntil, now) {
  const latestEnd = getCooldownEnd(now);
  return lockoutUntil !== null && lockoutUntil > latestEnd ? latestEnd : lockoutUntil;
}

export function getCooldownSeconds(lockoutUntil, now) {
  if (lockoutUntil === null) return 0;
  const remainingMs = Date.parse(clampLockoutUntil(lockoutUntil, now)) - now.getTime();
  return Math.max(0, Math.ceil(remainingMs / 1000));
}
