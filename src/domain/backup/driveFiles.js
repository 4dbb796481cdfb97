import * as v from 'valibot';
import { MAX_BACKUP_COUNT } from '../limits';
import { countSchema, timestampSchema } from '../schemas/fields';

const BACKUP_NAME_PATTERN = /^backup-.+\.json$/;
const PHOTO_NAME_PATTERN = /^photo-[\w-]+\.jpg$/;

// A Drive property holds 124 bytes including its key, and a code point takes up to 4.
const MAX_DEVICE_LABEL_LENGTH = 28;

const countPropertySchema = v.pipe(v.string(), v.transform(Number), countSchema);

const summarySchema = v.object({
  createdAt: timestampSchema,
  deviceLabel: v.string(),
  ...v.entriesFromList(
    ['schemaVersion', 'routines', 'logs', 'checkIns', 'photos'],
    countPropertySchema,
  ),
});

export function getBackupFileName(createdAt) {
  return `backup-${createdAt.replace(/[:.]/g, '-')}.json`;
}

export function getDrivePhotoName(photo) {
  return `photo-${photo.fileName}`;
}

/** Returns the Drive properties that let the list describe a backup without downloading it. */
export function createBackupProperties({ schemaVersion, createdAt, deviceLabel, counts }) {
  const shortLabel = [...deviceLabel].slice(0, MAX_DEVICE_LABEL_LENGTH).join('');
  const summary = { schemaVersion, createdAt, deviceLabel: shortLabel, ...counts };
  return Object.fromEntries(Object.entries(summary).map(([key, value]) => [key, String(value)]));
}

function isBackupFile(file) {
  return BACKUP_NAME_PATTERN.test(file.name);
}

function describeBackup({ id, size, createdTime, appProperties }) {
  const { success, output } = v.safeParse(summarySchema, appProperties);
  const summary = success ? output : null;
  return { id, size, createdAt: summary?.createdAt ?? createdTime, summary };
}

/**
 * Returns the backups newest first by Drive's clock, since the phone's clock can be wrong. A
 * retried upload can create two files with one name; they count as one backup.
 */
export function getBackups(files) {
  return files
    .filter(isBackupFile)
    .sort((first, second) => Date.parse(second.createdTime) - Date.parse(first.createdTime))
    .filter((file, index, sorted) => sorted.findIndex(({ name }) => name === file.name) === index)
    .map(describeBackup);
}

export function partitionByRetention(files) {
  const keptBackups = getBackups(files).slice(0, MAX_BACKUP_COUNT);
  const expiredFiles = files
    .filter(isBackupFile)
    .filter((file) => !keptBackups.some(({ id }) => id === file.id));
  return { keptBackups, expiredFiles };
}

/** Returns the Drive photo files that no member of `photos` refers to. */
export function getUnreferencedPhotoFiles(files, photos) {
  const referencedNames = new Set(photos.map(getDrivePhotoName));
  return files.filter(({ name }) => PHOTO_NAME_PATTERN.test(name) && !referencedNames.has(name));
}
