import { formatDateKey } from '../../src/domain/dates';

/** Stands still until `advance` or `setNow`. `setNow` changes only the wall clock, as a user can. */
export function createFakeClock(initialNow = new Date()) {
  let now = initialNow;
  let monotonicMs = 0;
  const clock = {
    timeZone: 'Europe/London',
    getNow: () => now,
    getMonotonicMs: () => monotonicMs,
    getLocalTime: () => ({
      dateKey: formatDateKey(now),
      hour: now.getHours(),
      timeZone: clock.timeZone,
    }),
    setNow(date) {
      now = date;
    },
    advance(durationMs) {
      now = new Date(now.getTime() + durationMs);
      monotonicMs += durationMs;
    },
  };
  return clock;
}

export function createFakeAppState() {
  const listeners = new Set();
  const appState = {
    currentState: 'active',
    addEventListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setState(status) {
      appState.currentState = status;
      listeners.forEach((listener) => listener(status));
    },
  };
  return appState;
}

export function createFakeDeviceInfo({ appVersion = '1.0.0', fontScale = 1, ...locale } = {}) {
  return {
    appVersion,
    deviceLabel: 'Pixel 8',
    getFontScale: () => fontScale,
    isScreenReaderEnabled: async () => false,
    getLocale: () => ({ languageTag: 'en-US', firstWeekday: 1, uses24HourClock: false, ...locale }),
  };
}

export function createFakeBiometrics() {
  const biometrics = {
    enrolledType: null,
    willSucceed: true,
    promptCount: 0,
    getEnrolledType: async () => biometrics.enrolledType,
    async authenticate() {
      biometrics.promptCount += 1;
      return biometrics.enrolledType !== null && biometrics.willSucceed;
    },
  };
  return biometrics;
}

/** Returns async methods that only append `[methodName, ...args]` to `calls`. */
export function createCallRecorder(methodNames) {
  const calls = [];
  const methods = methodNames.map((methodName) => [
    methodName,
    async (...args) => {
      calls.push([methodName, ...args]);
    },
  ]);
  return { calls, ...Object.fromEntries(methods) };
}
