import { createSampleImageUri } from '../../../dev/sampleData/images';
import {
  createBackups,
  createConnectedStore,
  deleteLogWithPhotos,
  listBackups,
} from '../../utils/backup';
import { failDriveCallsFrom, failPhotoWritesFrom, failWritesFrom } from '../../utils/faults';
import { getStorageOperations, loadStore, readStoredData, TODAY } from '../../utils/services';

const FAULTS = {
  'Drive call': {
    injectFault: failDriveCallsFrom,
    countOperations: ({ driveClient }) => driveClient.calls.length,
  },
  'storage write': {
    injectFault: failWritesFrom,
    countOperations: (services) => getStorageOperations(services, 'write').length,
  },
  'photo write': {
    injectFault: failPhotoWritesFrom,
    countOperations: ({ photoFiles }) => photoFiles.writeCount,
  },
};

async function readAfterRelaunch(services) {
  const { loadStatus, settings } = (await loadStore(services)).getState();
  return { loadStatus, theme: settings.theme, ...(await readStoredData(services)) };
}

/** The next backup uploads a photo, expires a backup and deletes two unreferenced photos. */
async function prepareBackup() {
  const store = await createConnectedStore();
  await createBackups(store);
  await deleteLogWithPhotos(store);
  await createBackups(store, 4);
  const photos = await store.actions.importDraftPhotos([createSampleImageUri(7)]);
  const routine = store.getState().routines[0];
  await store.actions.saveLog({ routine, dateKey: TODAY, draft: { version: 'full', photos } });
  return { services: store.services, runJob: () => createBackups(store) };
}

async function prepareRestore() {
  const source = await createConnectedStore({ settings: { theme: 'dusk' } });
  await createBackups(source);
  const [backup] = await listBackups(source.services);
  const { services, actions } = await createConnectedStore({
    driveClient: source.services.driveClient,
  });
  const newData = await readAfterRelaunch(source.services);
  return { services, newData, runJob: () => actions.restoreBackup({ backup }) };
}

/** Runs the job once for each of its operations, failing that operation. Returns every outcome. */
async function runWithEachFault(prepareJob, faultName, failureCount) {
  const { injectFault, countOperations } = FAULTS[faultName];
  const reference = await prepareJob();
  const initialCount = countOperations(reference.services);
  await reference.runJob();
  const operationCount = countOperations(reference.services) - initialCount;
  expect(operationCount).toBeGreaterThan(0);

  const outcomes = [];
  for (let index = 0; index < operationCount; index += 1) {
    const { services, newData, runJob } = await prepareJob();
    const oldData = await readAfterRelaunch(services);
    const clearFault = injectFault(services, index, failureCount);
    await runJob();
    clearFault();
    outcomes.push({ services, oldData, newData, actualData: await readAfterRelaunch(services) });
  }
  return outcomes;
}

async function expectRestorableBackups(services) {
  const backups = await listBackups(services);
  expect(backups.length).toBeGreaterThanOrEqual(5);
  for (const backup of backups) {
    const { actions, getState } = await createConnectedStore({ driveClient: services.driveClient });
    await actions.restoreBackup({ backup });
    expect(getState().backupJob.status).toBe('done');
  }
}

describe.each([
  ['one failure', 1],
  ['a failure of all later operations', Infinity],
])('with %s', (_description, failureCount) => {
  it.each(['Drive call', 'storage write'])(
    'a backup keeps local data at each %s',
    async (faultName) => {
      for (const { actualData, oldData } of await runWithEachFault(
        prepareBackup,
        faultName,
        failureCount,
      )) {
        expect(actualData).toEqual(oldData);
      }
    },
  );

  it.each(['Drive call', 'storage write'])(
    'every kept backup is restorable at each %s',
    async (faultName) => {
      for (const { services } of await runWithEachFault(prepareBackup, faultName, failureCount)) {
        await expectRestorableBackups(services);
      }
    },
  );

  it.each(Object.keys(FAULTS))(
    'a restore leaves all old or all new data at each %s',
    async (faultName) => {
      for (const { actualData, oldData, newData } of await runWithEachFault(
        prepareRestore,
        faultName,
        failureCount,
      )) {
        expect([oldData, newData]).toContainEqual(actualData);
      }
    },
  );
});
