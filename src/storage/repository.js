import * as v from 'valibot';
import { routineListSchema, settingsSchema } from '../domain/schemas/records';
import { createDayRepository } from './dayRepository';
import { getRestoredSettingsKey, getRoutinesKey } from './keys';
import { readValue, writeValue } from './values';

const restoredSettingsSchema = v.pick(settingsSchema, [
  'theme',
  'layout',
  'onboarded',
  'lastBackupAt',
  'lastBackupFileId',
]);

/** Reads and writes the records of one generation. */
export function createRepository(storage, generation) {
  const routinesKey = getRoutinesKey(generation);
  const restoredSettingsKey = getRestoredSettingsKey(generation);

  return {
    generation,
    ...createDayRepository(storage, generation),

    async loadRoutineList() {
      const routineList = await readValue(storage, routinesKey, routineListSchema);
      return routineList ?? { routines: [], deletedRoutines: [] };
    },

    saveRoutineList(routineList) {
      return writeValue(storage, routinesKey, routineListSchema, routineList);
    },

    /** Storing a backup's settings in its generation makes them part of the atomic switch. */
    saveRestoredSettings(restoredSettings) {
      return writeValue(storage, restoredSettingsKey, restoredSettingsSchema, restoredSettings);
    },

    async mergeRestoredSettings(settings) {
      if (settings.restoredGeneration === generation) return settings;
      const restored = await readValue(storage, restoredSettingsKey, restoredSettingsSchema);
      return restored ? { ...settings, ...restored, restoredGeneration: generation } : settings;
    },
  };
}
