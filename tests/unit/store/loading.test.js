import { buildHistory } from '../../../dev/sampleData/history';
import { buildRoutine } from '../../../dev/sampleData/routines';
import { selectIsLocked } from '../../../src/store/selectors';
import { failWritesFrom } from '../../utils/faults';
import {
  createSeededServices,
  createTestServices,
  getStorageOperations,
  loadStore,
  TODAY,
} from '../../utils/services';

describe('a fresh install', () => {
  it('deletes a passcode that survived a reinstall', async () => {
    const services = createTestServices();
    services.secureStore.values.set('passcode', '{}');
    await loadStore(services);
    expect(services.secureStore.values.size).toBe(0);
  });

  it('keeps photo files, since the system may have reset the store', async () => {
    const services = createTestServices();
    await services.photoFiles.writeBytes('earlier-generation', 'a.jpg', new Uint8Array(1));
    const { actions } = await loadStore(services);
    await actions.deleteTemporaryPhotos();
    expect(services.photoFiles.files.size).toBe(1);
  });
});

describe('loadStoredState', () => {
  it('does not treat missing metadata as a fresh install while other keys exist', async () => {
    const services = await createSeededServices();
    services.storage.values.delete('storageMetadata');
    expect((await loadStore(services)).getState().loadStatus).toBe('error');
  });

  it('refuses storage with a newer schemaVersion', async () => {
    const services = await createSeededServices();
    services.storage.values.set('storageMetadata', '{"schemaVersion":2,"generation":"a"}');
    expect((await loadStore(services)).getState().loadErrorCode).toBe('storageTooNew');
  });
});

describe('eraseAllData', () => {
  function createLockedServices() {
    const routines = [buildRoutine()];
    const dayRecords = buildHistory(routines, TODAY, 3);
    return createSeededServices({ routines, dayRecords, settings: { lockEnabled: true } });
  }

  it('never leaves records unlocked when it is interrupted at any write', async () => {
    const referenceServices = await createLockedServices();
    await (await loadStore(referenceServices)).actions.eraseAllData();

    for (const writeIndex of getStorageOperations(referenceServices, 'write').keys()) {
      const services = await createLockedServices();
      const { actions } = await loadStore(services);
      const clearFault = failWritesFrom(services, writeIndex);
      await expect(actions.eraseAllData()).rejects.toThrow('injected');
      clearFault();

      const state = (await loadStore(services)).getState();
      expect(selectIsLocked(state) || state.routines.length === 0).toBe(true);
    }
  });
});
