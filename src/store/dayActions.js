import { getLoggableDateKeys } from '../domain/dates';
import { createEmptyDayRecord } from '../domain/dayRecords';
import { AppError } from '../domain/errors';

export function indexByDate(dayRecords) {
  return Object.fromEntries(dayRecords.map((dayRecord) => [dayRecord.date, dayRecord]));
}

export function assertLoggableDate(clock, dateKey) {
  const todayDateKey = clock.getLocalTime().dateKey;
  if (!getLoggableDateKeys(todayDateKey).includes(dateKey)) {
    throw new AppError('dateNotLoggable', `dateKey ${dateKey} is not loggable on ${todayDateKey}`);
  }
}

function cacheDayRecords({ set, get }, dayRecords) {
  set({ dayRecords: { ...get().dayRecords, ...indexByDate(dayRecords) } });
}

/** Saves the record that `update(dayRecord)` returns, in one storage write. */
export function writeDayRecord(context, dateKey, update) {
  return context.enqueueWrite(async () => {
    const { repository, dayRecords } = context.get();
    const previous = dayRecords[dateKey] ?? (await repository.loadDayRecords([dateKey]))[0];
    if (previous.isUnreadable) {
      throw new AppError('dayUnreadable', `day record ${dateKey} is unreadable`);
    }
    const next = await update(previous);
    await repository.saveDayRecord(next);
    cacheDayRecords(context, [next]);
    return { previous, next };
  });
}

// Reads share the write queue, so a slow read cannot replace a newer record in the cache.
export function createDayActions(context) {
  const { services, get, enqueueWrite } = context;

  function getUncachedDateKeys(dateKeys) {
    const { dayRecords } = get();
    return dateKeys.filter((dateKey) => !dayRecords[dateKey] || dayRecords[dateKey].isUnreadable);
  }

  /** Loads the days that are not cached, and retries the unreadable ones. */
  function loadDayRecords(dateKeys) {
    return enqueueWrite(async () => {
      const uncachedDateKeys = getUncachedDateKeys(dateKeys);
      if (uncachedDateKeys.length === 0) return;
      cacheDayRecords(context, await get().repository.loadDayRecords(uncachedDateKeys));
    });
  }

  /** Caches the next page of matching days and returns the cursor of the page after it. */
  function loadHistoryPage(filter, cursor) {
    return enqueueWrite(async () => {
      const { dayRecords, nextCursor } = await get().repository.loadHistoryPage(filter, cursor);
      cacheDayRecords(context, dayRecords);
      return nextCursor;
    });
  }

  function discardUnreadableDay(dateKey) {
    return enqueueWrite(async () => {
      const { repository } = get();
      // The earlier failure may have been temporary; a day that now loads is kept.
      let [dayRecord] = await repository.loadDayRecords([dateKey]);
      if (dayRecord.isUnreadable) {
        dayRecord = createEmptyDayRecord(dateKey);
        await repository.saveDayRecord(dayRecord);
      }
      cacheDayRecords(context, [dayRecord]);
    });
  }

  async function saveCheckIn(dateKey, answers) {
    assertLoggableDate(services.clock, dateKey);
    const checkIn = { ...answers, date: dateKey, savedAt: services.clock.getNow().toISOString() };
    await writeDayRecord(context, dateKey, (dayRecord) => ({ ...dayRecord, checkIn }));
  }

  function setHomeDate(homeDateKey) {
    context.set({ homeDateKey });
  }

  return { setHomeDate, loadDayRecords, loadHistoryPage, discardUnreadableDay, saveCheckIn };
}
