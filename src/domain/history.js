import { isEmptyDayRecord } from './dayRecords';

export const EMPTY_HISTORY_FILTER = { routineId: null, category: null, hasPhotos: false };

export function isFilterActive({ routineId, category, hasPhotos }) {
  return Boolean(routineId || category || hasPhotos);
}

export function filterLogs(logs, { routineId, category, hasPhotos }) {
  return logs.filter(
    (log) =>
      (!routineId || log.routineId === routineId) &&
      (!category || log.category === category) &&
      (!hasPhotos || log.photos.length > 0),
  );
}

/** Unfiltered history also lists unreadable days and days that have only a check-in. */
export function matchesHistoryFilter(dayRecord, filter) {
  return isFilterActive(filter)
    ? filterLogs(dayRecord.logs, filter).length > 0
    : !isEmptyDayRecord(dayRecord);
}
