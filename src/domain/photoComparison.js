import { findRoutineLog } from './dayRecords';

/**
 * Returns a routine's photos as `{ photo, dateKey }`, newest first. `openLog.photos` replaces the
 * stored photos of its date, so that unsaved ones can be compared too.
 */
export function getComparablePhotos(dayRecords, openLog) {
  const photosByDate = new Map(
    dayRecords.map((record) => [record.date, findRoutineLog(record, openLog.routineId).photos]),
  );
  photosByDate.set(openLog.dateKey, openLog.photos);
  return [...photosByDate.keys()]
    .sort()
    .flatMap((dateKey) => photosByDate.get(dateKey).map((photo) => ({ photo, dateKey })))
    .reverse();
}

/** Pairs the newest photo of `dateKey` with the one before it; the older photo is on the left. */
export function getDefaultComparison(entries, dateKey) {
  const index = entries.findIndex((entry) => entry.dateKey === dateKey);
  const rightIndex = Math.min(index, entries.length - 2);
  return { left: entries[rightIndex + 1], right: entries[rightIndex] };
}
