import { isExists } from 'date-fns/isExists';
import * as v from 'valibot';
import { WEEKDAYS } from '../enums';
import { countCodePoints } from '../limits';

export function areUnique(values) {
  return new Set(values).size === values.length;
}

export function haveUniqueIds(records) {
  return areUnique(records.map((record) => record.id));
}

function isCalendarDate(dateKey) {
  const [year, month, day] = dateKey.split('-').map(Number);
  return isExists(year, month - 1, day);
}

// Ids become storage keys and file names, so they exclude separators and dots.
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

export const dateKeySchema = v.pipe(v.string(), v.isoDate(), v.check(isCalendarDate));

export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
);

export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

export const weekdaysSchema = v.pipe(v.array(v.picklist(WEEKDAYS)), v.check(areUnique));

export function createIntegerSchema(min, max) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export function createTextSchema(maxLength) {
  return v.pipe(
    v.string(),
    v.check(
      // text.length is an upper bound of the code point count and costs nothing to read.
      (text) => text.length <= maxLength || countCodePoints(text) <= maxLength,
      `There is room for ${maxLength} characters.`,
    ),
  );
}
