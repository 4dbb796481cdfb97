import {
  assertBackupSize,
  assertSupportedVersion,
  parseBackupFile,
} from '../../domain/backup/document';

/** Refuses an oversized or newer backup from its listing, before downloading it. */
export async function downloadBackup(driveClient, backup, options) {
  if (backup.summary) assertSupportedVersion(backup.summary.schemaVersion);
  assertBackupSize(backup.size);
  return parseBackupFile(await driveClient.download(backup.id, options));
}
