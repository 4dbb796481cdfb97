import { getWeekday } from './dates';
import { findRoutineLog } from './dayRecords';
import { TIMES_OF_DAY } from './enums';
import { MAX_ROUTINE_COUNT } from './limits';
import { sortByOrder } from './lists';

const LATE_NIGHT_END_HOUR = 4;

/** Returns the non-empty groups in display order, each sorted by `order`. */
export function groupByTimeOfDay(routines) {
  return TIMES_OF_DAY.map((timeOfDay) => ({
    timeOfDay,
    routines: sortByOrder(routines.filter((routine) => routine.timeOfDay === timeOfDay)),
  })).filter((group) => group.routines.length > 0);
}

export function sortForDisplay(routines) {
  return groupByTimeOfDay(routines).flatMap((group) => group.routines);
}

export function getActiveRoutines(routines) {
  return routines.filter((routine) => !routine.archived);
}

/** Returns the active routines that are scheduled for the day, and any that were logged on it. */
export function getDayRoutines(routines, dayRecord) {
  const weekday = getWeekday(dayRecord.date);
  return routines.filter(
    ({ id, archived, days }) =>
      (!archived && days.includes(weekday)) || findRoutineLog(dayRecord, id),
  );
}

export function getUnloggedRoutines(routines, dayRecord) {
  return getDayRoutines(routines, dayRecord).filter(({ id }) => !findRoutineLog(dayRecord, id));
}

export function isLateNight(hour) {
  return hour < LATE_NIGHT_END_HOUR;
}

/** Shortly after midnight, an evening routine usually still belongs to the previous date. */
export function getLateNightRoutines(routines, yesterdayRecord, hour) {
  if (!isLateNight(hour) || yesterdayRecord.isUnreadable) return [];
  return getUnloggedRoutines(routines, yesterdayRecord).filter(
    (routine) => routine.timeOfDay === 'evening',
  );
}

export function hasReachedRoutineLimit(routines) {
  return routines.length >= MAX_ROUTINE_COUNT;
}

export function getNextOrder(routines) {
  return Math.max(-1, ...routines.map((routine) => routine.order)) + 1;
}
