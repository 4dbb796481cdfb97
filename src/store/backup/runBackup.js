import { createBackupFile } from '../../domain/backup/document';
import {
  createBackupProperties,
  getBackupFileName,
  getBackups,
  getDrivePhotoName,
} from '../../domain/backup/driveFiles';
import { getDayPhotos } from '../../domain/dayRecords';
import { AppError, ignoreError } from '../../domain/errors';
import { pruneBackups } from './pruneBackups';

/** Runs in the write queue, so that no write falls between two reads. */
function readSnapshot({ get, enqueueWrite }) {
  return enqueueWrite(async () => {
    const { repository, routines, deletedRoutines, settings, loadStatus } = get();
    if (loadStatus !== 'ready') throw new Error(`cannot back up in loadStatus ${loadStatus}`);
    const dayRecords = await repository.loadDayRecords(await repository.listDateKeys());
    return {
      generation: repository.generation,
      settings,
      records: { routines, deletedRoutines, dayRecords },
    };
  });
}

/** Uploads the photos that Drive lacks, one at a time. Returns the ids of the unreadable ones. */
async function uploadPhotos({ services, photos, generation, driveFiles, job }) {
  const driveNames = new Set(driveFiles.map((file) => file.name));
  const newPhotos = photos.filter((photo) => !driveNames.has(getDrivePhotoName(photo)));
  const missingPhotoIds = new Set();
  for (const [index, photo] of newPhotos.entries()) {
    job.reportProgress({ phase: 'photos', completed: index, total: newPhotos.length });
    const bytes = await services.photoFiles.readBytes(generation, photo.fileName).catch(() => null);
    if (bytes) {
      const file = { name: getDrivePhotoName(photo), mimeType: 'image/jpeg', bytes };
      await services.driveClient.upload(file, { signal: job.signal });
    } else {
      missingPhotoIds.add(photo.id);
    }
  }
  return missingPhotoIds;
}

function uploadDataFile(driveClient, { manifest, bytes }, { signal, reportProgress }) {
  const onProgress = (completed) =>
    reportProgress({ phase: 'records', completed, total: bytes.length });
  const file = {
    name: getBackupFileName(manifest.createdAt),
    mimeType: 'application/json',
    appProperties: createBackupProperties(manifest),
    bytes,
  };
  onProgress(0);
  return driveClient.upload(file, { signal, onProgress });
}

function findOmissions(dayRecords, missingPhotoIds) {
  const getDateKeys = (predicate) => dayRecords.filter(predicate).map(({ date }) => date);
  return {
    unreadableDateKeys: getDateKeys((dayRecord) => dayRecord.isUnreadable),
    missingPhotoCount: missingPhotoIds.size,
    missingPhotoDateKeys: getDateKeys((dayRecord) =>
      getDayPhotos(dayRecord).some(({ id }) => missingPhotoIds.has(id)),
    ),
  };
}

/** Photos go first and the data file last, so a listed backup is always complete. */
export async function runBackup(context, job, { allowExistingBackups }) {
  const { services, get } = context;
  const { clock, deviceInfo, driveClient } = services;

  const driveFiles = await driveClient.list({ signal: job.signal });
  // False after a reinstall, and after connecting a different Google account.
  const hasOwnBackup = driveFiles.some(({ id }) => id === get().settings.lastBackupFileId);
  if (!hasOwnBackup && !allowExistingBackups && getBackups(driveFiles).length > 0) {
    throw new AppError('existingBackups', 'Drive has backups, but not lastBackupFileId');
  }

  const { generation, settings, records } = await readSnapshot(context);
  const createdAt = clock.getNow().toISOString();
  const { deviceLabel } = deviceInfo;
  const backupFile = createBackupFile({ records, settings, createdAt, deviceLabel });

  const photos = records.dayRecords.flatMap(getDayPhotos);
  const missingPhotoIds = await uploadPhotos({ services, photos, generation, driveFiles, job });
  const dataFile = await uploadDataFile(driveClient, backupFile, job);
  await get().actions.updateSettings({ lastBackupAt: createdAt, lastBackupFileId: dataFile.id });

  const omissions = findOmissions(records.dayRecords, missingPhotoIds);
  const isComplete = omissions.unreadableDateKeys.length === 0 && missingPhotoIds.size === 0;
  // An older backup may hold the only copy of what this one omits.
  if (isComplete) {
    job.reportProgress({ phase: 'finishing' });
    await pruneBackups({
      driveClient,
      files: [dataFile, ...driveFiles],
      newBackupId: dataFile.id,
      newBackupPhotos: photos,
      signal: job.signal,
    }).catch(ignoreError);
  }
  return { counts: backupFile.manifest.counts, isComplete, ...omissions };
}
