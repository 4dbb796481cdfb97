import { shallow } from 'zustand/shallow';
import { ignoreError } from '../domain/errors';
import { exceedsBackgroundTimeout } from '../domain/lock';
import { isLateNight } from '../domain/routines';

const CLOCK_POLL_INTERVAL_MS = 5000;

export function createLifecycleActions({ services, set, get }) {
  const { appState, clock, deviceInfo, notifier } = services;
  let backgroundStart = null;

  async function refreshLocalTime() {
    const previous = get().localTime;
    const localTime = clock.getLocalTime();
    if (shallow(previous, localTime)) return;
    // Home returns to today at midnight, and again in the morning after a late night.
    const isNewDay =
      localTime.dateKey !== previous.dateKey ||
      isLateNight(localTime.hour) !== isLateNight(previous.hour);
    set({ localTime, homeDateKey: isNewDay ? null : get().homeDateKey });
    if (localTime.timeZone !== previous.timeZone) await get().actions.reconcileReminders();
  }

  // The wall clock can be changed and the monotonic clock pauses during sleep, so both are read.
  function hasBackgroundTimedOut() {
    return (
      backgroundStart !== null &&
      (exceedsBackgroundTimeout(clock.getNow().getTime() - backgroundStart.wallClockMs) ||
        exceedsBackgroundTimeout(clock.getMonotonicMs() - backgroundStart.monotonicMs))
    );
  }

  function handleForeground() {
    // One update, so that no frame renders between the privacy overlay and the lock screen.
    set({ isAppActive: true, isAuthenticated: get().isAuthenticated && !hasBackgroundTimedOut() });
    backgroundStart = null;

    // Any of these can have changed in system settings.
    const locale = deviceInfo.getLocale();
    if (!shallow(get().locale, locale)) set({ locale });
    set({ fontScale: deviceInfo.getFontScale() });
    refreshLocalTime();
    get().actions.refreshLockState();
    get().actions.reconcileReminders();
  }

  function handleAppStateChange(status) {
    if (status === 'active') return handleForeground();
    if (status === 'background') {
      backgroundStart ??= {
        wallClockMs: clock.getNow().getTime(),
        monotonicMs: clock.getMonotonicMs(),
      };
    }
    set({ isAppActive: false });
  }

  /** Loads stored state and subscribes to system events. Returns the unsubscribe function. */
  function startApp() {
    const { actions } = get();
    set({ isAppActive: appState.currentState !== 'background' });
    actions.loadStoredState().then(actions.rearmReminders);
    actions.refreshBiometricType();
    actions.deleteTemporaryPhotos().catch(ignoreError);

    const clockTimer = setInterval(refreshLocalTime, CLOCK_POLL_INTERVAL_MS);
    const subscriptions = [
      appState.addEventListener('change', handleAppStateChange),
      notifier.addResponseListener((routineId) => set({ tappedReminderRoutineId: routineId })),
    ];
    return function stopApp() {
      // Android can remount the app with a new store, under which a restore must not finish.
      actions.cancelBackupJob();
      clearInterval(clockTimer);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }

  return { startApp };
}
