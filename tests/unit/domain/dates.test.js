/** @jest-environment ./tests/utils/TimeZoneEnvironment.js */
import { assert, integer, property } from 'fast-check';
import { formatDateKey, getLoggableDateKeys, getWeekDateKeys } from '../../../src/domain/dates';

const DAY_MS = 86_400_000;
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 1000 };

// Days since 1970-01-01, from 2015 to 2040. The expected values use UTC arithmetic.
const dayNumbers = integer({ min: 16_436, max: 25_567 });

function toDateKey(dayNumber) {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

// Santiago and Beirut skip midnight; Lord Howe shifts by 30 minutes.
describe.each([
  'UTC',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Beirut',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])('dates in %s', (timeZone) => {
  beforeAll(() => globalThis.setTimeZone(timeZone));

  it('formats an instant as its local date', () => {
    const { format } = new Intl.DateTimeFormat('en-CA', { timeZone });
    const hasLocalDate = property(dayNumbers, integer({ min: 0, max: DAY_MS }), (day, offsetMs) => {
      const date = new Date(day * DAY_MS + offsetMs);
      expect(formatDateKey(date)).toBe(format(date));
    });
    assert(hasLocalDate, PROPERTY_OPTIONS);
  });

  it('returns 8 consecutive loggable dates, newest first', () => {
    const isConsecutive = property(dayNumbers, (day) => {
      const expectedDateKeys = Array.from({ length: 8 }, (_, index) => toDateKey(day - index));
      expect(getLoggableDateKeys(toDateKey(day))).toEqual(expectedDateKeys);
    });
    assert(isConsecutive, PROPERTY_OPTIONS);
  });

  it('returns the 7 consecutive dates from the latest firstWeekday', () => {
    const isWeek = property(dayNumbers, integer({ min: 0, max: 6 }), (day, firstWeekday) => {
      let firstDay = day;
      while (new Date(firstDay * DAY_MS).getUTCDay() !== firstWeekday) firstDay -= 1;
      const expectedDateKeys = Array.from({ length: 7 }, (_, index) => toDateKey(firstDay + index));
      expect(getWeekDateKeys(toDateKey(day), firstWeekday)).toEqual(expectedDateKeys);
    });
    assert(isWeek, PROPERTY_OPTIONS);
  });
});
