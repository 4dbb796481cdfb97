import { areSameWeekdays, formatDateKey, getOrderedWeekdays, shiftDateKey } from '../domain/dates';
import { WEEKDAYS } from '../domain/enums';

const REFERENCE_SUNDAY = '2023-01-01';

const NAMED_SCHEDULES = [
  { days: WEEKDAYS, label: 'Every day' },
  { days: [1, 2, 3, 4, 5], label: 'Weekdays' },
  { days: [0, 6], label: 'Weekends' },
];

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const formatCache = new Map();

/** Formats in UTC, because a dateKey or a reminder time has no time zone. */
function formatUtc(date, languageTag, options) {
  const cacheKey = JSON.stringify([languageTag, options]);
  if (!formatCache.has(cacheKey)) {
    formatCache.set(
      cacheKey,
      new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' }),
    );
  }
  return formatCache.get(cacheKey).format(date);
}

export function createDateFormatter({ languageTag, firstWeekday, uses24HourClock }, todayDateKey) {
  function formatDay(dateKey, options) {
    return formatUtc(new Date(`${dateKey}T12:00:00Z`), languageTag, options);
  }

  function getYearOption(dateKey) {
    return dateKey.slice(0, 4) === todayDateKey.slice(0, 4) ? {} : { year: 'numeric' };
  }

  function formatLongDate(dateKey) {
    const options = { weekday: 'long', month: 'long', day: 'numeric' };
    return formatDay(dateKey, { ...options, ...getYearOption(dateKey) });
  }

  function formatShortDate(dateKey) {
    return formatDay(dateKey, { month: 'short', day: 'numeric', ...getYearOption(dateKey) });
  }

  function formatDateRange(firstDateKey, lastDateKey) {
    const start = formatDay(firstDateKey, { month: 'short', day: 'numeric' });
    return `${start} – ${formatShortDate(lastDateKey)}`;
  }

  function getRelativeName(dateKey) {
    if (dateKey === todayDateKey) return 'Today';
    return dateKey === shiftDateKey(todayDateKey, -1) ? 'Yesterday' : null;
  }

  function formatRelativeDate(dateKey) {
    return getRelativeName(dateKey) ?? formatLongDate(dateKey);
  }

  /** `width` is 'narrow', 'short' or 'long'. */
  function formatWeekday(weekday, width) {
    return formatDay(shiftDateKey(REFERENCE_SUNDAY, weekday), { weekday: width });
  }

  function formatTime({ hour, minute }) {
    const hourCycle = uses24HourClock ? 'h23' : 'h12';
    const time = new Date(Date.UTC(2000, 0, 1, hour, minute));
    return formatUtc(time, languageTag, { hour: 'numeric', minute: '2-digit', hourCycle });
  }

  function formatTimestamp(timestamp) {
    const date = new Date(timestamp);
    const dateKey = formatDateKey(date);
    const time = formatTime({ hour: date.getHours(), minute: date.getMinutes() });
    return `${getRelativeName(dateKey) ?? formatShortDate(dateKey)}, ${time}`;
  }

  function formatSchedule(days) {
    const namedSchedule = NAMED_SCHEDULES.find((schedule) => areSameWeekdays(schedule.days, days));
    if (namedSchedule) return namedSchedule.label;
    return getOrderedWeekdays(firstWeekday)
      .filter((weekday) => days.includes(weekday))
      .map((weekday) => formatWeekday(weekday, 'short'))
      .join(', ');
  }

  return {
    formatLongDate,
    formatShortDate,
    formatDateRange,
    formatRelativeDate,
    formatWeekday,
    formatTime,
    formatTimestamp,
    formatSchedule,
  };
}
