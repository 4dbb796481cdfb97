import { getUnreferencedPhotoFiles, partitionByRetention } from '../../domain/backup/driveFiles';
import { getDayPhotos } from '../../domain/dayRecords';
import { downloadBackup } from './downloadBackup';

/**
 * Deletes expired backups, then the photos that no kept backup refers to. Rejects before deleting
 * any photo if a kept backup cannot be read.
 */
export async function pruneBackups({ driveClient, files, newBackupId, newBackupPhotos, signal }) {
  const { keptBackups, expiredFiles } = partitionByRetention(files);
  for (const file of expiredFiles) await driveClient.remove(file.id, { signal });

  let unreferencedFiles = getUnreferencedPhotoFiles(files, newBackupPhotos);
  for (const backup of keptBackups.filter(({ id }) => id !== newBackupId)) {
    if (unreferencedFiles.length === 0) return;
    const { records } = await downloadBackup(driveClient, backup, { signal });
    const photos = records.dayRecords.flatMap(getDayPhotos);
    unreferencedFiles = getUnreferencedPhotoFiles(unreferencedFiles, photos);
  }
  for (const file of unreferencedFiles) await driveClient.remove(file.id, { signal });
}
