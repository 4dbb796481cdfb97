import { createDateFormatter } from '../../../src/copy/dateFormatter';

const british = createDateFormatter(
  { languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true },
  '2027-01-08',
);

describe('createDateFormatter', () => {
  it('orders day and month by locale', () => {
    expect(british.formatShortDate('2027-01-05')).toBe('5 Jan');
  });

  it('adds the year to a date in another year', () => {
    expect(british.formatShortDate('2026-12-31')).toBe('31 Dec 2026');
  });

  it('follows the 24-hour setting', () => {
    expect(british.formatTime({ hour: 21, minute: 5 })).toBe('21:05');
  });

  it('lists weekdays from firstWeekday', () => {
    expect(british.formatSchedule([0, 1, 3])).toBe('Mon, Wed, Sun');
  });
});
