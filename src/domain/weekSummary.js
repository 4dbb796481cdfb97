import { findRoutineLog } from './dayRecords';
import { CATEGORIES, VERSIONS } from './enums';
import { sumPoints } from './points';

// A 1-point segment gets at least this share of the busiest day's bar.
const MIN_SEGMENT_SHARE = 0.16;

function summarizeDay({ date, logs, isUnreadable = false }) {
  const pointsByVersion = Object.fromEntries(
    VERSIONS.map((version) => [version, sumPoints(logs.filter((log) => log.version === version))]),
  );
  return { dateKey: date, points: sumPoints(logs), pointsByVersion, isUnreadable };
}

function getCategoryTotals(logs) {
  return CATEGORIES.map((category) => ({
    category,
    points: sumPoints(logs.filter((log) => log.category === category)),
  }))
    .filter((total) => total.points > 0)
    .sort((first, second) => second.points - first.points);
}

export function summarizeWeek(dayRecords) {
  const logs = dayRecords.flatMap((dayRecord) => dayRecord.logs);
  const restCount = logs.filter((log) => log.version === 'skipped').length;
  return {
    days: dayRecords.map(summarizeDay),
    loggedDayCount: dayRecords.filter((dayRecord) => dayRecord.logs.length > 0).length,
    points: sumPoints(logs),
    completionCount: logs.length - restCount,
    restCount,
    categoryTotals: getCategoryTotals(logs),
  };
}

/** Returns `{ dateKey, full, light, skipped }` for each day, as fractions of the chart height. */
export function getBarFractions(days) {
  const minSegmentSize = Math.max(...days.map((day) => day.points)) * MIN_SEGMENT_SHARE;
  const getSegmentSize = (day, version) =>
    day.pointsByVersion[version] > 0 ? Math.max(day.pointsByVersion[version], minSegmentSize) : 0;
  const getBarSize = (day) =>
    VERSIONS.reduce((total, version) => total + getSegmentSize(day, version), 0);
  const maxBarSize = Math.max(1, ...days.map(getBarSize));

  return days.map((day) => ({
    dateKey: day.dateKey,
    ...Object.fromEntries(
      VERSIONS.map((version) => [version, getSegmentSize(day, version) / maxBarSize]),
    ),
  }));
}

/**
 * Returns one row for each routine logged in `dayRecords`, named by its newest log. Rows follow
 * `orderedRoutineIds`; deleted routines come last.
 */
export function getRoutineGridRows(dayRecords, orderedRoutineIds) {
  const logs = dayRecords.flatMap((dayRecord) => dayRecord.logs);
  const namesById = new Map(logs.map((log) => [log.routineId, log.routineName]));
  return [...new Set([...orderedRoutineIds, ...namesById.keys()])]
    .filter((routineId) => namesById.has(routineId))
    .map((routineId) => ({
      routineId,
      name: namesById.get(routineId),
      cells: dayRecords.map((dayRecord) => ({
        dateKey: dayRecord.date,
        version: findRoutineLog(dayRecord, routineId)?.version ?? null,
      })),
    }));
}
