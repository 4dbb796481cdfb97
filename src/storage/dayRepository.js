import {
  createEmptyDayRecord,
  createUnreadableDayRecord,
  isEmptyDayRecord,
} from '../domain/dayRecords';
import { filterLogs, matchesHistoryFilter } from '../domain/history';
import { dayRecordSchema } from '../domain/schemas/records';
import { getDayKeyPrefix } from './keys';
import {
  parseValue,
  READ_FAILED,
  readTexts,
  serializeValue,
  splitIntoBatches,
  writeValue,
} from './values';

// A page ends at whichever limit it reaches first; either fills more than one screen.
const PAGE_DAY_COUNT = 14;
const PAGE_LOG_COUNT = 30;

function parseDayRecord({ dateKey, text }) {
  if (text === null) return createEmptyDayRecord(dateKey);
  if (text === READ_FAILED) return createUnreadableDayRecord(dateKey);
  try {
    const dayRecord = parseValue(dayRecordSchema, text);
    return dayRecord.date === dateKey ? dayRecord : createUnreadableDayRecord(dateKey);
  } catch {
    return createUnreadableDayRecord(dateKey);
  }
}

/** Returns substrings that the JSON of every day matching the filter contains. */
function getRequiredSubstrings({ routineId, category, hasPhotos }) {
  return [routineId, category, hasPhotos && 'fileName'].filter(Boolean).map((value) => `${value}"`);
}

function isPageFull(dayRecords, filter) {
  const logs = dayRecords.flatMap((dayRecord) => filterLogs(dayRecord.logs, filter));
  return dayRecords.length >= PAGE_DAY_COUNT || logs.length >= PAGE_LOG_COUNT;
}

export function createDayRepository(storage, generation) {
  const keyPrefix = getDayKeyPrefix(generation);
  let cachedDateKeys = null;

  async function readDateKeys() {
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length))
      .sort()
      .reverse();
  }

  /** Returns the stored dates, newest first. Launching and saving never call it. */
  async function listDateKeys() {
    cachedDateKeys ??= await readDateKeys();
    return cachedDateKeys;
  }

  async function readEntries(dateKeys) {
    const keys = dateKeys.map((dateKey) => keyPrefix + dateKey);
    const texts = await readTexts(storage, keys);
    return dateKeys.map((dateKey, index) => ({ dateKey, text: texts[index] }));
  }

  /** Never throws for a bad value: that day is returned with `isUnreadable`. */
  async function loadDayRecords(dateKeys) {
    const dayRecords = [];
    for (const batch of splitIntoBatches(dateKeys)) {
      dayRecords.push(...(await readEntries(batch)).map(parseDayRecord));
    }
    return dayRecords;
  }

  /**
   * Scans dates before `cursor` (from the newest date if it is null) until a page of days matches
   * `filter`. `nextCursor` is the last date scanned, or null at the end of history.
   */
  async function loadHistoryPage(filter, cursor) {
    const allDateKeys = await listDateKeys();
    const dateKeys = cursor ? allDateKeys.filter((dateKey) => dateKey < cursor) : allDateKeys;
    const substrings = getRequiredSubstrings(filter);
    // A substring search rejects most days far faster than parsing and validating them.
    const isCandidate = ({ text }) =>
      typeof text !== 'string' || substrings.every((substring) => text.includes(substring));

    const dayRecords = [];
    for (const batch of splitIntoBatches(dateKeys, PAGE_DAY_COUNT)) {
      for (const entry of (await readEntries(batch)).filter(isCandidate)) {
        const dayRecord = parseDayRecord(entry);
        if (matchesHistoryFilter(dayRecord, filter)) dayRecords.push(dayRecord);
        if (isPageFull(dayRecords, filter)) return { dayRecords, nextCursor: entry.dateKey };
      }
    }
    return { dayRecords, nextCursor: null };
  }

  async function saveDayRecord(dayRecord) {
    const key = keyPrefix + dayRecord.date;
    if (isEmptyDayRecord(dayRecord)) {
      await storage.removeItem(key);
    } else {
      await writeValue(storage, key, dayRecordSchema, dayRecord);
    }
    cachedDateKeys = null;
  }

  /** Writes already validated records in batches. */
  async function importDayRecords(dayRecords) {
    for (const batch of splitIntoBatches(dayRecords)) {
      await storage.multiSet(
        batch.map((dayRecord) => [keyPrefix + dayRecord.date, serializeValue(dayRecord)]),
      );
    }
    cachedDateKeys = null;
  }

  return { listDateKeys, loadDayRecords, loadHistoryPage, saveDayRecord, importDayRecords };
}
