import { shallow } from 'zustand/shallow';
import { shiftDateKey } from '../domain/dates';
import { ignoreError } from '../domain/errors';
import { diffReminderRequests, hasActiveReminder, planReminderRequests } from '../domain/reminders';
import { getLateNightRoutines } from '../domain/routines';
import { writeRoutineList } from './routineActions';
import { createSerialQueue } from './serialQueue';

/** Returns the same object when the routine's stored ids already match `requests`. */
function applyNotificationIds(routine, requests) {
  const osNotificationIds = requests
    .filter((request) => request.routineId === routine.id)
    .map((request) => request.id)
    .sort();
  const { reminder } = routine;
  if (!reminder || shallow(reminder.osNotificationIds, osNotificationIds)) return routine;
  return { ...routine, reminder: { ...reminder, osNotificationIds } };
}

export function createReminderActions(context) {
  const { set, get } = context;
  const { clock, notifier } = context.services;
  const enqueueReconcile = createSerialQueue();
  let hasPrompted = false;

  /** Returns each request with its new `id`, which is null if scheduling failed. */
  async function scheduleRequests(requests) {
    const results = [];
    for (const request of requests) {
      const { routineId, weekday, hour, minute, title } = request;
      const id = await notifier.schedule(routineId, weekday, hour, minute, title).catch(() => null);
      results.push({ ...request, id });
    }
    return results;
  }

  async function saveNotificationIds(requests) {
    const applyIds = (routines) =>
      routines.map((routine) => applyNotificationIds(routine, requests));
    if (shallow(get().routines, applyIds(get().routines))) return;
    await writeRoutineList(context, ({ routines }) => ({ routines: applyIds(routines) }));
  }

  /** Returns the ids of the routines whose reminder could not be scheduled. */
  async function synchronizeRequests() {
    const status = await notifier.getPermissionStatus();
    // Android allows a second prompt, so it reports the first refusal as undetermined.
    const notificationPermission = hasPrompted && status !== 'granted' ? 'denied' : status;
    set({ notificationPermission });

    const plan = planReminderRequests(get().routines, notifier.maxRequestCount);
    const { validRequests, staleIds, missingRequests } = diffReminderRequests(
      plan.requests,
      await notifier.listScheduledRequests(),
      clock.getLocalTime().timeZone,
    );
    if (staleIds.length > 0) await notifier.cancel(staleIds);
    const results = await scheduleRequests(
      notificationPermission === 'granted' ? missingRequests : [],
    );

    // The system's list is authoritative, so a failed write of the ids affects no reminder.
    await saveNotificationIds([...validRequests, ...results.filter(({ id }) => id)]).catch(
      ignoreError,
    );
    const failedRoutineIds = results.filter(({ id }) => !id).map(({ routineId }) => routineId);
    return [...plan.overflowRoutineIds, ...failedRoutineIds];
  }

  function getRoutineIdsWithReminders() {
    const routines = get().routines.filter(hasActiveReminder);
    return routines.map((routine) => routine.id);
  }

  /** Makes the pending requests match the routines. Never rejects. */
  function reconcileReminders() {
    return enqueueReconcile(async () => {
      // After a failed load `routines` is empty, which must not cancel the user's reminders.
      if (get().loadStatus !== 'ready') return;
      const unscheduledRoutineIds = await synchronizeRequests().catch(getRoutineIdsWithReminders);
      set({ unscheduledRoutineIds });
    });
  }

  function rearmReminders() {
    return enqueueReconcile(notifier.rearmRequests).catch(ignoreError);
  }

  async function requestNotificationPermission() {
    await notifier.requestPermission().catch(ignoreError);
    hasPrompted = true;
    await reconcileReminders();
  }

  /** Clears the tapped reminder and returns its `{ routineId, dateKey }`, or null if deleted. */
  async function consumeTappedReminder() {
    const routineId = get().tappedReminderRoutineId;
    set({ tappedReminderRoutineId: null });
    const { dateKey, hour } = clock.getLocalTime();
    const yesterdayDateKey = shiftDateKey(dateKey, -1);
    await get().actions.loadDayRecords([dateKey, yesterdayDateKey]);

    const routine = get().routines.find(({ id }) => id === routineId);
    if (!routine) return null;
    const yesterdayRecord = get().dayRecords[yesterdayDateKey];
    const isForYesterday = getLateNightRoutines([routine], yesterdayRecord, hour).length > 0;
    return { routineId, dateKey: isForYesterday ? yesterdayDateKey : dateKey };
  }

  return {
    reconcileReminders,
    rearmReminders,
    requestNotificationPermission,
    consumeTappedReminder,
  };
}
