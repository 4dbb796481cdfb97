import {
  createBackups,
  createConnectedStore,
  listBackups,
  restoreLatestBackup,
} from '../../utils/backup';
import { getDriveFiles, loadStore, readStoredData } from '../../utils/services';

let source;
let target;

beforeEach(async () => {
  source = await createConnectedStore({ settings: { theme: 'dusk', layout: 'compact' } });
  await createBackups(source);
  const { driveClient } = source.services;
  target = await createConnectedStore({ driveClient, settings: { lockEnabled: true } });
});

describe('restoreBackup', () => {
  it('applies the theme and layout of the backup', async () => {
    await restoreLatestBackup(target);
    const { settings } = (await loadStore(target.services)).getState();
    expect(settings).toMatchObject({ theme: 'dusk', layout: 'compact' });
  });

  it('keeps a theme that is chosen after the restore', async () => {
    await restoreLatestBackup(target);
    await target.actions.updateSettings({ theme: 'sage' });
    expect((await loadStore(target.services)).getState().settings.theme).toBe('sage');
  });

  it('keeps the lock of this phone', async () => {
    await restoreLatestBackup(target);
    expect((await loadStore(target.services)).getState().settings.lockEnabled).toBe(true);
  });

  it('deletes the records and photos that it replaces', async () => {
    const { storage, photoFiles } = target.services;
    const oldGeneration = target.getState().repository.generation;
    await restoreLatestBackup(target);
    const names = [...storage.values.keys(), ...photoFiles.files.keys()];
    expect(names.filter((name) => name.startsWith(oldGeneration))).toEqual([]);
  });

  it('is cancelled by an erase', async () => {
    const [backup] = await listBackups(target.services);
    await Promise.all([target.actions.restoreBackup({ backup }), target.actions.eraseAllData()]);
    expect((await readStoredData(target.services)).routines).toEqual([]);
  });

  it('refuses a data file over 100 MB without downloading it', async () => {
    getDriveFiles(target.services, 'backup-')[0].size = 100 * 1024 * 1024 + 1;
    await restoreLatestBackup(target);
    expect(target.getState().backupJob.errorCode).toBe('backupTooLarge');
    expect(target.services.driveClient.calls.map((call) => call.method)).not.toContain('download');
  });

  it('refuses a photo whose download is shorter than its listed size', async () => {
    getDriveFiles(target.services, 'photo-')[0].bytes = new Uint8Array(3);
    await restoreLatestBackup(target);
    expect(target.getState().backupJob.errorCode).toBe('driveUnexpected');
  });

  it('uses the local copy of a photo that Drive has lost', async () => {
    const expectedData = await readStoredData(source.services);
    source.services.driveClient.files.delete(getDriveFiles(source.services, 'photo-')[0].id);
    await restoreLatestBackup(source);
    expect(source.getState().backupJob.status).toBe('done');
    expect(await readStoredData(source.services)).toEqual(expectedData);
  });

  it('keeps the old data when the switch is applied but reported as failed', async () => {
    const { storage } = target.services;
    const oldData = await readStoredData(target.services);
    const { setItem } = storage;
    storage.setItem = async (key, value) => {
      await setItem(key, value);
      if (key === 'storageMetadata') throw new Error('injected failure after the write');
    };
    await restoreLatestBackup(target);
    expect(await readStoredData(target.services)).toEqual(oldData);
  });
});
