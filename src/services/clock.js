import { getCalendars } from 'expo-localization';
import { formatDateKey } from '../domain/dates';

function getZonedTime(date, timeZone) {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    hourCycle: 'h23',
  }).formatToParts(date);
  const { year, month, day, hour } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return { dateKey: `${year}-${month}-${day}`, hour: Number(hour) };
}

export function createClock() {
  const launchTimeZone = getCalendars()[0].timeZone;
  return {
    getNow: () => new Date(),
    getMonotonicMs: () => performance.now(),

    getLocalTime() {
      const now = new Date();
      const { timeZone } = getCalendars()[0];
      // Date in Hermes keeps the launch time zone until the app restarts.
      if (timeZone !== launchTimeZone) return { ...getZonedTime(now, timeZone), timeZone };
      return { dateKey: formatDateKey(now), hour: now.getHours(), timeZone };
    },
  };
}
