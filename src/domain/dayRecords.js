export function createEmptyDayRecord(dateKey) {
  return { date: dateKey, checkIn: null, logs: [] };
}

/** Represents a stored day that failed to load. It exists in memory only. */
export function createUnreadableDayRecord(dateKey) {
  return { ...createEmptyDayRecord(dateKey), isUnreadable: true };
}

export function isEmptyDayRecord(dayRecord) {
  return !dayRecord.isUnreadable && !dayRecord.checkIn && dayRecord.logs.length === 0;
}

export function findRoutineLog(dayRecord, routineId) {
  return dayRecord.logs.find((log) => log.routineId === routineId);
}

export function getDayPhotos(dayRecord) {
  return dayRecord.logs.flatMap((log) => log.photos);
}

/** Returns the members of `photos` whose id is not in `excludedPhotos`. */
export function subtractPhotos(photos, excludedPhotos) {
  return photos.filter((photo) => !excludedPhotos.some(({ id }) => id === photo.id));
}

export function removeDayPhotos(dayRecord, removedPhotos) {
  const logs = dayRecord.logs.map((log) => ({
    ...log,
    photos: subtractPhotos(log.photos, removedPhotos),
  }));
  return { ...dayRecord, logs };
}
