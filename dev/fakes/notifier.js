/** Follows iOS: it prompts once, and silently drops requests beyond `maxRequestCount`. */
export function createFakeNotifier(clock) {
  let responseListener = null;
  let launchRoutineId = null;

  const notifier = {
    maxRequestCount: 64,
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    scheduleCount: 0,
    shouldFailScheduling: false,
    requests: [],

    rearmRequests: async () => {},
    getPermissionStatus: async () => notifier.permission,
    listScheduledRequests: async () => [...notifier.requests],

    async requestPermission() {
      if (notifier.permission === 'undetermined') {
        notifier.promptCount += 1;
        notifier.permission = notifier.promptAnswer;
      }
      return notifier.permission;
    },

    async schedule(routineId, weekday, hour, minute, title) {
      if (notifier.shouldFailScheduling) throw new Error('injected scheduling failure');
      notifier.scheduleCount += 1;
      const id = `notification-${notifier.scheduleCount}`;
      const { timeZone } = clock.getLocalTime();
      if (notifier.requests.length < notifier.maxRequestCount) {
        notifier.requests.push({ id, routineId, weekday, hour, minute, title, timeZone });
      }
      return id;
    },

    async cancel(ids) {
      notifier.requests = notifier.requests.filter(({ id }) => !ids.includes(id));
    },

    async clearNotifications() {
      notifier.requests = [];
    },

    addResponseListener(listener) {
      responseListener = listener;
      if (launchRoutineId) listener(launchRoutineId);
      launchRoutineId = null;
      return {
        remove() {
          responseListener = null;
        },
      };
    },

    /** Returns the requests that the system would deliver at `date`. */
    getDueRequests(date) {
      if (notifier.permission !== 'granted') return [];
      return notifier.requests.filter(
        ({ weekday, hour, minute }) =>
          (weekday === null || weekday === date.getDay()) &&
          hour === date.getHours() &&
          minute === date.getMinutes(),
      );
    },

    /** Before the app starts, this simulates the tap that launches it. */
    tapNotification(routineId) {
      if (responseListener) responseListener(routineId);
      else launchRoutineId = routineId;
    },
  };
  return notifier;
}
