import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { WEEKDAYS } from './enums';
import { MAX_PAST_DAY_COUNT } from './limits';

export function formatDateKey(date) {
  return formatISO(date, { representation: 'date' });
}

/** Returns local noon, because some zones skip midnight at a daylight saving change. */
function parseDateKey(dateKey) {
  return parseISO(`${dateKey}T12:00`);
}

export function shiftDateKey(dateKey, dayCount) {
  return formatDateKey(addDays(parseDateKey(dateKey), dayCount));
}

export function getWeekday(dateKey) {
  return parseDateKey(dateKey).getDay();
}

/** Returns today and the MAX_PAST_DAY_COUNT days before it, newest first. */
export function getLoggableDateKeys(todayDateKey) {
  return Array.from({ length: MAX_PAST_DAY_COUNT + 1 }, (_, index) =>
    shiftDateKey(todayDateKey, -index),
  );
}

export function getOrderedWeekdays(firstWeekday) {
  return WEEKDAYS.map((index) => (firstWeekday + index) % WEEKDAYS.length);
}

/** Returns the week that contains `dateKey`, oldest first. */
export function getWeekDateKeys(dateKey, firstWeekday) {
  const dateIndex = getOrderedWeekdays(firstWeekday).indexOf(getWeekday(dateKey));
  return WEEKDAYS.map((index) => shiftDateKey(dateKey, index - dateIndex));
}

export function areSameWeekdays(firstDays, secondDays) {
  return WEEKDAYS.every((weekday) => firstDays.includes(weekday) === secondDays.includes(weekday));
}
