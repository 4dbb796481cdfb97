import { v4 as createUuid } from 'uuid';
import { getDayPhotos, removeDayPhotos } from '../../domain/dayRecords';
import { AppError, ignoreError } from '../../domain/errors';
import { assertNotCancelled } from '../../services/drive/timeout';
import { activateGeneration } from '../../storage/generations';
import { createRepository } from '../../storage/repository';
import { saveSettings } from '../../storage/settingsStorage';
import { deleteGenerationData } from '../generationCleanup';
import { readStoredState } from '../storedState';
import { downloadBackup } from './downloadBackup';
import { locatePhotos, stagePhotos } from './restorePhotos';

async function stageRecords(repository, { manifest, settings, records }, backupId, missingPhotos) {
  const { routines, deletedRoutines, dayRecords } = records;
  await repository.saveRoutineList({ routines, deletedRoutines });
  await repository.importDayRecords(
    dayRecords.map((dayRecord) => removeDayPhotos(dayRecord, missingPhotos)),
  );
  await repository.saveRestoredSettings({
    ...settings,
    onboarded: true,
    lastBackupAt: manifest.createdAt,
    lastBackupFileId: backupId,
  });
}

function switchGeneration({ services, set, get, enqueueWrite }, generation) {
  const { storage } = services;
  return enqueueWrite(async () => {
    const { areSettingsReadable, settings, repository } = get();
    if (!areSettingsReadable) await saveSettings(storage, settings);
    try {
      await activateGeneration(storage, generation);
    } catch (error) {
      // iOS keeps a rejected write in memory and persists it with the next one. Either generation
      // may therefore be active at the next launch, so both are kept.
      if (repository) await activateGeneration(storage, repository.generation).catch(ignoreError);
      throw error;
    }
    await deleteGenerationData(services, (other) => other !== generation).catch(ignoreError);
    set(await readStoredState(services));
  });
}

/** Builds a complete new generation beside the active one, then activates it in one write. */
export async function runRestore(context, job, { backup, allowMissingPhotos }) {
  const { services, get } = context;
  const { driveClient, photoFiles, storage } = services;
  const { signal, reportProgress } = job;

  const contents = await downloadBackup(driveClient, backup, {
    signal,
    onProgress: (completed) => reportProgress({ phase: 'records', completed, total: backup.size }),
  });
  const locations = await locatePhotos({
    photoFiles,
    photos: contents.records.dayRecords.flatMap(getDayPhotos),
    driveFiles: await driveClient.list({ signal }),
    localGeneration: get().repository?.generation,
  });
  const missingPhotoCount = locations.missingPhotos.length;
  if (missingPhotoCount > 0 && !allowMissingPhotos) {
    const message = `${missingPhotoCount} photos of backup ${backup.id} are not on Drive`;
    throw new AppError('missingPhotos', message, { missingPhotoCount });
  }

  const generation = createUuid();
  try {
    await stagePhotos(services, locations, generation, job);
    reportProgress({ phase: 'finishing' });
    const repository = createRepository(storage, generation);
    await stageRecords(repository, contents, backup.id, locations.missingPhotos);
    assertNotCancelled(signal);
  } catch (error) {
    await deleteGenerationData(services, (other) => other === generation).catch(ignoreError);
    throw error;
  }

  await switchGeneration(context, generation);
  await get().actions.reconcileReminders();
  const { counts } = contents.manifest;
  return { counts: { ...counts, photos: counts.photos - missingPhotoCount } };
}
