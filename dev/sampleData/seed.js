import { hashSync } from 'bcryptjs';
import { v4 as createUuid } from 'uuid';
import { getDayPhotos } from '../../src/domain/dayRecords';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { activateGeneration } from '../../src/storage/generations';
import { savePasscodeRecord } from '../../src/storage/passcodeStorage';
import { createRepository } from '../../src/storage/repository';
import { saveSettings } from '../../src/storage/settingsStorage';
import { createSampleImageBytes } from './images';

export const TEST_PASSCODE = '1234';

/** Writes an onboarded install. With `settings.lockEnabled`, its passcode is TEST_PASSCODE. */
export async function seedServices(
  { storage, secureStore, photoFiles },
  { routines = [], deletedRoutines = [], dayRecords = [], settings = {} } = {},
) {
  const generation = createUuid();
  const repository = createRepository(storage, generation);
  await activateGeneration(storage, generation);
  await saveSettings(storage, { ...DEFAULT_SETTINGS, onboarded: true, ...settings });
  await repository.saveRoutineList({ routines, deletedRoutines });
  await repository.importDayRecords(dayRecords);

  for (const [index, photo] of dayRecords.flatMap(getDayPhotos).entries()) {
    await photoFiles.writeBytes(generation, photo.fileName, createSampleImageBytes(index));
  }
  if (settings.lockEnabled) {
    const passcodeHash = hashSync(TEST_PASSCODE, 4);
    await savePasscodeRecord(secureStore, { passcodeHash, passcodeLength: TEST_PASSCODE.length });
  }
}
