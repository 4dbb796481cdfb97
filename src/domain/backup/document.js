import * as v from 'valibot';
import { AppError } from '../errors';
import { MAX_BACKUP_MEGABYTES } from '../limits';
import { countSchema, haveUniqueIds, timestampSchema } from '../schemas/fields';
import {
  dayRecordSchema,
  routineListSchema,
  SCHEMA_VERSION,
  settingsSchema,
} from '../schemas/records';
import { flattenRecords, nestTables } from './tables';

const COUNTED_TABLES = ['routines', 'logs', 'checkIns', 'photos'];

const versionSchema = v.object({ manifest: v.object({ schemaVersion: countSchema }) });

// Rows are validated by the record schemas after nesting.
const tableSchema = v.array(v.custom((row) => typeof row === 'object' && row !== null));

const documentSchema = v.pipe(
  v.object({
    manifest: v.object({
      schemaVersion: v.literal(SCHEMA_VERSION),
      createdAt: timestampSchema,
      deviceLabel: v.string(),
      counts: v.object(v.entriesFromList(COUNTED_TABLES, countSchema)),
    }),
    settings: v.pick(settingsSchema, ['theme', 'layout']),
    routines: tableSchema,
    steps: tableSchema,
    reminders: tableSchema,
    deletedRoutines: tableSchema,
    checkIns: tableSchema,
    logs: v.pipe(tableSchema, v.check(haveUniqueIds)),
    photos: v.pipe(tableSchema, v.check(haveUniqueIds)),
  }),
  v.check(
    (document) =>
      COUNTED_TABLES.every((name) => document[name].length === document.manifest.counts[name]),
    'manifest.counts differs from the row counts',
  ),
);

const recordsSchema = v.object({
  ...routineListSchema.entries,
  dayRecords: v.array(dayRecordSchema),
});

function validateInput(schema, input) {
  const { success, output, issues } = v.safeParse(schema, input, { abortEarly: true });
  if (success) return output;
  throw new AppError('backupDamaged', `${v.getDotPath(issues[0]) ?? 'root'}: ${issues[0].message}`);
}

function parseJson(bytes) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new AppError('backupDamaged', `backup of ${bytes.length} bytes is not UTF-8 JSON`);
  }
}

export function assertBackupSize(byteCount) {
  const maxByteCount = MAX_BACKUP_MEGABYTES * 1024 * 1024;
  if (byteCount > maxByteCount) {
    throw new AppError('backupTooLarge', `byteCount ${byteCount} exceeds ${maxByteCount}`);
  }
}

export function assertSupportedVersion(schemaVersion) {
  if (schemaVersion > SCHEMA_VERSION) {
    throw new AppError(
      'backupTooNew',
      `schemaVersion ${schemaVersion} exceeds the supported version ${SCHEMA_VERSION}`,
    );
  }
}

/** Validates a backup file and returns its manifest, settings and nested records. */
export function parseBackupFile(bytes) {
  const input = parseJson(bytes);
  assertSupportedVersion(validateInput(versionSchema, input).manifest.schemaVersion);
  const { manifest, settings, ...tables } = validateInput(documentSchema, input);
  return { manifest, settings, records: validateInput(recordsSchema, nestTables(tables)) };
}

/** Throws for a file that a restore would refuse. */
export function createBackupFile({ records, settings, createdAt, deviceLabel }) {
  const tables = flattenRecords(records);
  const counts = Object.fromEntries(COUNTED_TABLES.map((name) => [name, tables[name].length]));
  const manifest = { schemaVersion: SCHEMA_VERSION, createdAt, deviceLabel, counts };
  // `records` passed the record schemas when it was loaded. documentSchema applies the remaining
  // checks of a restore, and keeps only the theme and layout of `settings`.
  const document = validateInput(documentSchema, { manifest, settings, ...tables });
  const bytes = new TextEncoder().encode(JSON.stringify(document));
  assertBackupSize(bytes.length);
  return { manifest, bytes };
}
