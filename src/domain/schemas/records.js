import * as v from 'valibot';
import { CATEGORIES, EMOTIONS, LAYOUTS, THEMES, TIMES_OF_DAY, VERSIONS } from '../enums';
import * as limits from '../limits';
import {
  areUnique,
  countSchema,
  createIntegerSchema,
  createTextSchema,
  dateKeySchema,
  haveUniqueIds,
  idSchema,
  timestampSchema,
  weekdaysSchema,
} from './fields';

/** The version of both the storage format and the backup format. */
export const SCHEMA_VERSION = 1;

const pointsSchema = createIntegerSchema(limits.MIN_POINTS, limits.MAX_POINTS);
const scaleSchema = createIntegerSchema(limits.MIN_SCALE_VALUE, limits.MAX_SCALE_VALUE);

const routineNameSchema = v.pipe(
  createTextSchema(limits.MAX_ROUTINE_NAME_LENGTH),
  v.nonEmpty('Give this routine a name.'),
);

export const stepSchema = v.object({
  id: idSchema,
  title: createTextSchema(limits.MAX_STEP_TITLE_LENGTH),
  lightIncluded: v.boolean(),
  order: countSchema,
});

export const stepsSchema = v.pipe(
  v.array(stepSchema),
  v.minLength(1, 'Add at least one step. One is enough.'),
  v.maxLength(limits.MAX_STEP_COUNT, `A routine has room for ${limits.MAX_STEP_COUNT} steps.`),
  v.check(haveUniqueIds),
);

const reminderSchema = v.pipe(
  v.object({
    id: idSchema,
    hour: createIntegerSchema(0, 23),
    minute: createIntegerSchema(0, 59),
    days: weekdaysSchema,
    enabled: v.boolean(),
    osNotificationIds: v.array(v.string()),
  }),
  v.check(
    (reminder) => !reminder.enabled || reminder.days.length > 0,
    'Choose at least one day for the reminder.',
  ),
);

export const routineSchema = v.object({
  id: idSchema,
  name: routineNameSchema,
  category: v.picklist(CATEGORIES),
  timeOfDay: v.picklist(TIMES_OF_DAY),
  days: v.pipe(weekdaysSchema, v.minLength(1, 'Choose at least one day.')),
  points: pointsSchema,
  order: countSchema,
  archived: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  steps: stepsSchema,
  reminder: v.nullable(reminderSchema),
});

export const routineListSchema = v.object({
  routines: v.pipe(v.array(routineSchema), v.check(haveUniqueIds)),
  deletedRoutines: v.array(
    v.object({ id: idSchema, name: routineNameSchema, deletedAt: timestampSchema }),
  ),
});

export const checkInSchema = v.object({
  date: dateKeySchema,
  energy: scaleSchema,
  stress: scaleSchema,
  sleep: scaleSchema,
  emotions: v.array(v.picklist(EMOTIONS)),
  note: createTextSchema(limits.MAX_MOOD_NOTE_LENGTH),
  intention: createTextSchema(limits.MAX_INTENTION_LENGTH),
  savedAt: timestampSchema,
});

const photoSchema = v.pipe(
  v.object({
    id: idSchema,
    fileName: v.string(),
    width: countSchema,
    height: countSchema,
    takenAt: timestampSchema,
  }),
  v.check((photo) => photo.fileName === getPhotoFileName(photo.id)),
);

export function getPhotoFileName(photoId) {
  return `${photoId}.jpg`;
}

export const logSchema = v.object({
  id: idSchema,
  routineId: idSchema,
  routineName: routineNameSchema,
  category: v.picklist(CATEGORIES),
  routinePoints: pointsSchema,
  steps: stepsSchema,
  date: dateKeySchema,
  version: v.picklist(VERSIONS),
  stepsDone: v.array(idSchema),
  pointsEarned: pointsSchema,
  note: createTextSchema(limits.MAX_LOG_NOTE_LENGTH),
  createdAt: timestampSchema,
  photos: v.pipe(v.array(photoSchema), v.maxLength(limits.MAX_PHOTO_COUNT)),
});

export const dayRecordSchema = v.pipe(
  v.object({
    date: dateKeySchema,
    checkIn: v.nullable(checkInSchema),
    logs: v.pipe(v.array(logSchema), v.check(haveUniqueIds)),
  }),
  v.check(
    ({ logs }) => areUnique(logs.map((log) => log.routineId)),
    'logs has more than one log for a routineId',
  ),
  v.check(
    ({ date, checkIn, logs }) =>
      (!checkIn || checkIn.date === date) && logs.every((log) => log.date === date),
    'checkIn.date or a log date differs from the day record date',
  ),
);

export const settingsSchema = v.object({
  theme: v.picklist(THEMES),
  layout: v.picklist(LAYOUTS),
  onboarded: v.boolean(),
  lockEnabled: v.boolean(),
  biometricEnabled: v.boolean(),
  failedAttempts: countSchema,
  lockoutUntil: v.nullable(timestampSchema),
  driveConnected: v.boolean(),
  lastBackupAt: v.nullable(timestampSchema),
  lastBackupFileId: v.nullable(v.string()),
  restoredGeneration: v.nullable(idSchema),
});
