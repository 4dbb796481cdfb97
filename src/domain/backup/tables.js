import { AppError } from '../errors';

// Converts between the nested records in storage and the flat tables in a backup file.

function flattenReminder({ id: routineId, reminder }) {
  if (!reminder) return [];
  // Notification ids are valid only on the device that scheduled them.
  const { osNotificationIds, ...row } = reminder;
  return [{ ...row, routineId }];
}

export function flattenRecords({ routines, deletedRoutines, dayRecords }) {
  const logs = dayRecords.flatMap((dayRecord) => dayRecord.logs);
  return {
    routines: routines.map(({ steps, reminder, ...row }) => row),
    steps: routines.flatMap(({ id, steps }) => steps.map((step) => ({ ...step, routineId: id }))),
    reminders: routines.flatMap(flattenReminder),
    deletedRoutines,
    checkIns: dayRecords.flatMap((dayRecord) => dayRecord.checkIn ?? []),
    logs: logs.map(({ photos, ...row }) => row),
    photos: logs.flatMap(({ id, photos }) => photos.map((photo) => ({ ...photo, logId: id }))),
  };
}

function groupRows(rows, columnName) {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row[columnName])) groups.set(row[columnName], []);
    groups.get(row[columnName]).push(row);
  }
  return groups;
}

function nestRoutines({ routines, steps, reminders }) {
  const stepsByRoutineId = groupRows(steps, 'routineId');
  const remindersByRoutineId = new Map(
    reminders.map((row) => [row.routineId, { ...row, osNotificationIds: [] }]),
  );
  return routines.map((row) => ({
    ...row,
    steps: stepsByRoutineId.get(row.id) ?? [],
    reminder: remindersByRoutineId.get(row.id) ?? null,
  }));
}

function nestDayRecords({ checkIns, logs, photos }) {
  const photosByLogId = groupRows(photos, 'logId');
  const nestedLogs = logs.map((row) => ({ ...row, photos: photosByLogId.get(row.id) ?? [] }));
  const logsByDate = groupRows(nestedLogs, 'date');
  const checkInsByDate = new Map(checkIns.map((row) => [row.date, row]));
  return [...new Set([...checkInsByDate.keys(), ...logsByDate.keys()])].map((date) => ({
    date,
    checkIn: checkInsByDate.get(date) ?? null,
    logs: logsByDate.get(date) ?? [],
  }));
}

/** Throws if nesting would drop or repeat a row, as an orphaned or duplicate row causes. */
export function nestTables(tables) {
  const records = {
    routines: nestRoutines(tables),
    deletedRoutines: tables.deletedRoutines,
    dayRecords: nestDayRecords(tables),
  };
  for (const [tableName, rows] of Object.entries(flattenRecords(records))) {
    if (rows.length !== tables[tableName].length) {
      throw new AppError('backupDamaged', `table ${tableName} has an orphaned or duplicate row`);
    }
  }
  return records;
}
