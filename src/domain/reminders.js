import { areSameWeekdays } from './dates';
import { WEEKDAYS } from './enums';

const DEFAULT_HOURS = { morning: 8, evening: 21, anytime: 12 };

export function createReminder({ id, timeOfDay, days }) {
  const hour = DEFAULT_HOURS[timeOfDay];
  return { id, hour, minute: 0, days, enabled: true, osNotificationIds: [] };
}

/** A reminder follows the routine's days unless it has days of its own. */
export function hasCustomReminderDays({ days, reminder }) {
  return reminder !== null && !areSameWeekdays(reminder.days, days);
}

export function hasActiveReminder({ archived, reminder }) {
  return !archived && Boolean(reminder?.enabled);
}

/** All seven weekdays become one daily request (`weekday: null`), because iOS keeps only 64. */
function getReminderRequests(routine) {
  if (!hasActiveReminder(routine)) return [];
  const { id, name, reminder } = routine;
  const { days, hour, minute } = reminder;
  const weekdays = days.length === WEEKDAYS.length ? [null] : days;
  return weekdays.map((weekday) => ({ routineId: id, weekday, hour, minute, title: name }));
}

/**
 * Includes all of a routine's requests or none, so that no reminder fires on only some days. The
 * most recently saved routine overflows first, so an edit never displaces another reminder.
 */
export function planReminderRequests(routines, maxRequestCount) {
  const requests = [];
  const overflowRoutineIds = [];
  const oldestFirst = [...routines].sort(
    (first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt),
  );
  for (const routine of oldestFirst) {
    const routineRequests = getReminderRequests(routine);
    if (requests.length + routineRequests.length <= maxRequestCount) {
      requests.push(...routineRequests);
    } else {
      overflowRoutineIds.push(routine.id);
    }
  }
  return { requests, overflowRoutineIds };
}

export function exceedsRequestLimit(routines, editedRoutine, maxRequestCount) {
  const otherRoutines = routines.filter(({ id }) => id !== editedRoutine.id);
  const { requests } = planReminderRequests(otherRoutines, maxRequestCount);
  return requests.length + getReminderRequests(editedRoutine).length > maxRequestCount;
}

function getRequestKey({ routineId, weekday, hour, minute, title }) {
  return JSON.stringify([routineId, weekday, hour, minute, title]);
}

/** A request from another time zone is stale: Android does not recompute its alarm time. */
export function diffReminderRequests(expectedRequests, scheduledRequests, timeZone) {
  const missingByKey = new Map(
    expectedRequests.map((request) => [getRequestKey(request), request]),
  );
  const validRequests = [];
  const staleIds = [];
  for (const request of scheduledRequests) {
    const requestKey = getRequestKey(request);
    if (request.timeZone === timeZone && missingByKey.has(requestKey)) {
      missingByKey.delete(requestKey);
      validRequests.push(request);
    } else {
      staleIds.push(request.id);
    }
  }
  return { validRequests, staleIds, missingRequests: [...missingByKey.values()] };
}
