import { createFakeServices } from '../../dev/fakes/services';
import { createFakeClock } from '../../dev/fakes/system';
import { seedServices } from '../../dev/sampleData/seed';
import { getDayPhotos } from '../../src/domain/dayRecords';
import { loadActiveGeneration } from '../../src/storage/generations';
import { createRepository } from '../../src/storage/repository';
import { loadSettings } from '../../src/storage/settingsStorage';
import { createAppStore } from '../../src/store/createAppStore';

/** A Friday. */
export const TODAY = '2027-01-08';
export const YESTERDAY = '2027-01-07';

/** Returns the fakes of a fresh install. `now` is a local date and time. */
export function createTestServices(now = `${TODAY}T09:00`) {
  return createFakeServices({ clock: createFakeClock(new Date(now)) });
}

export async function createSeededServices({ now, ...data } = {}) {
  const services = createTestServices(now);
  await seedServices(services, data);
  services.storage.operations = [];
  return services;
}

export async function loadStore(services) {
  const store = createAppStore(services);
  const { actions } = store.getState();
  await actions.loadStoredState();
  return { actions, getState: store.getState };
}

export function buildDayRecord(date, { checkIn = null, logs = [] }) {
  return { date, checkIn, logs };
}

/** Reads what a relaunch would find. Day records are newest first. */
export async function readStoredData({ storage, photoFiles }) {
  const generation = await loadActiveGeneration(storage);
  const repository = createRepository(storage, generation);
  const dayRecords = await repository.loadDayRecords(await repository.listDateKeys());
  return {
    ...(await repository.loadRoutineList()),
    dayRecords,
    photoBytes: dayRecords
      .flatMap(getDayPhotos)
      .map(({ fileName }) => photoFiles.files.get(`${generation}/${fileName}`)),
  };
}

export async function readStoredLogs(services) {
  return (await readStoredData(services)).dayRecords.flatMap((dayRecord) => dayRecord.logs);
}

export async function readStoredRoutines(services) {
  return (await readStoredData(services)).routines;
}

export function readStoredSettings({ storage }) {
  return loadSettings(storage);
}

export const CORRUPT_VALUE = '{"truncated';

/** Returns the corrupted key. */
export function corruptStoredValue({ storage }, keySuffix) {
  const corruptKey = [...storage.values.keys()].find((key) => key.endsWith(keySuffix));
  storage.values.set(corruptKey, CORRUPT_VALUE);
  return corruptKey;
}

export function failStorageWrites({ storage }, isFailing = true) {
  storage.shouldFail = ({ type }) => isFailing && type === 'write';
}

export function getStorageOperations({ storage }, type) {
  return storage.operations.filter((operation) => operation.type === type);
}

export function getDriveFiles({ driveClient }, namePrefix) {
  return [...driveClient.files.values()].filter(({ name }) => name.startsWith(namePrefix));
}
