import { v4 as createUuid } from 'uuid';
import { shiftDateKey } from '../domain/dates';
import { ignoreError } from '../domain/errors';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { activateGeneration, loadActiveGeneration } from '../storage/generations';
import { deletePasscodeRecord, loadPasscodeRecord } from '../storage/passcodeStorage';
import { createRepository } from '../storage/repository';
import { loadSettings } from '../storage/settingsStorage';
import { indexByDate } from './dayActions';

export async function deleteSecrets({ secureStore, driveAuth }) {
  await deletePasscodeRecord(secureStore);
  await driveAuth.signOut();
}

export async function readPasscodeState(secureStore) {
  try {
    const record = await loadPasscodeRecord(secureStore);
    if (!record) return { passcodeStatus: 'missing', passcodeLength: null };
    return { passcodeStatus: 'available', passcodeLength: record.passcodeLength };
  } catch {
    return { passcodeStatus: 'unreadable', passcodeLength: null };
  }
}

async function openRepository(services) {
  let generation = await loadActiveGeneration(services.storage);
  if (generation === null) {
    // The iOS keychain survives a reinstall. Its values are unused until settings enable them.
    await deleteSecrets(services).catch(ignoreError);
    generation = createUuid();
    await activateGeneration(services.storage, generation);
  }
  return createRepository(services.storage, generation);
}

async function readSettingsState(storage, passcodeStatus) {
  try {
    return { settings: await loadSettings(storage), areSettingsReadable: true };
  } catch {
    // Without settings, a passcode that may exist keeps the app locked.
    const lockEnabled = passcodeStatus !== 'missing';
    const settings = { ...DEFAULT_SETTINGS, onboarded: true, lockEnabled };
    return { settings, areSettingsReadable: false };
  }
}

/** Reads what Home needs. Never rejects: a failed read gives `loadStatus: 'error'`. */
export async function readStoredState(services) {
  const passcodeState = await readPasscodeState(services.secureStore);
  const state = {
    ...passcodeState,
    ...(await readSettingsState(services.storage, passcodeState.passcodeStatus)),
    localTime: services.clock.getLocalTime(),
    homeDateKey: null,
    repository: null,
  };
  const { dateKey } = state.localTime;
  try {
    state.repository = await openRepository(services);
    const [settings, routineList, dayRecords] = await Promise.all([
      state.repository.mergeRestoredSettings(state.settings),
      state.repository.loadRoutineList(),
      state.repository.loadDayRecords([dateKey, shiftDateKey(dateKey, -1)]),
    ]);
    return {
      ...state,
      ...routineList,
      settings,
      dayRecords: indexByDate(dayRecords),
      loadStatus: state.areSettingsReadable ? 'ready' : 'error',
      loadErrorCode: null,
    };
  } catch (error) {
    const noRecords = { routines: [], deletedRoutines: [], dayRecords: {} };
    return { ...state, ...noRecords, loadStatus: 'error', loadErrorCode: error.code ?? null };
  }
}
