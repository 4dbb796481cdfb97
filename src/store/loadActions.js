import { v4 as createUuid } from 'uuid';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { activateGeneration } from '../storage/generations';
import { saveSettings } from '../storage/settingsStorage';
import { INITIAL_BACKUP_STATE } from './backup/backupActions';
import { deleteGenerationData } from './generationCleanup';
import { deleteSecrets, readStoredState } from './storedState';

export function createLoadActions({ services, set, get, enqueueWrite }) {
  // The lock is removed last, so an interrupted erase never leaves records unprotected.
  async function deleteStoredData() {
    const emptyGeneration = createUuid();
    await activateGeneration(services.storage, emptyGeneration);
    await deleteGenerationData(services, (generation) => generation !== emptyGeneration);
    await services.photoFiles.clearCaches();
    await services.notifier.clearNotifications();
    await saveSettings(services.storage, DEFAULT_SETTINGS);
    await deleteSecrets(services);
  }

  async function reloadState() {
    set(await readStoredState(services));
  }

  async function loadStoredState() {
    await enqueueWrite(reloadState);
    await get().actions.reconcileReminders();
  }

  async function eraseAllData() {
    // A restore under the lock screen would otherwise bring data back with the lock off.
    await get().actions.cancelBackupJob();
    set({ ...INITIAL_BACKUP_STATE, tappedReminderRoutineId: null });
    try {
      await enqueueWrite(() => deleteStoredData().finally(reloadState));
    } finally {
      await get().actions.reconcileReminders();
    }
  }

  return { loadStoredState, eraseAllData };
}
