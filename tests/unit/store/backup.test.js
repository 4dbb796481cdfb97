import {
  createBackups,
  createConnectedStore,
  deleteLogWithPhotos,
  listBackups,
} from '../../utils/backup';
import { corruptStoredValue, getDriveFiles, YESTERDAY } from '../../utils/services';

let store;
let services;

beforeEach(async () => {
  store = await createConnectedStore();
  services = store.services;
});

function getCallNames(method) {
  return services.driveClient.calls
    .filter((call) => call.method === method)
    .map((call) => call.name);
}

describe('createBackup', () => {
  it('uploads the photos before the data file', async () => {
    await createBackups(store);
    expect(getCallNames('upload').map((name) => name.split('-')[0])).toEqual([
      'photo',
      'photo',
      'backup',
    ]);
  });

  it('does not upload a photo twice', async () => {
    await createBackups(store, 2);
    expect(getDriveFiles(services, 'photo-')).toHaveLength(2);
  });

  it('saves the time and the file id after success', async () => {
    await createBackups(store);
    expect(store.getState().settings).toMatchObject({
      lastBackupAt: services.clock.getNow().toISOString(),
      lastBackupFileId: getDriveFiles(services, 'backup-')[0].id,
    });
  });

  it('runs once for two concurrent calls', async () => {
    await Promise.all([store.actions.createBackup(), store.actions.createBackup()]);
    expect(getCallNames('upload')).toHaveLength(3);
  });
});

describe('retention', () => {
  it('keeps the 5 newest backups', async () => {
    await createBackups(store, 7);
    const keptNames = getDriveFiles(services, 'backup-').map((file) => file.name);
    expect(keptNames).toEqual(getCallNames('upload').slice(-5));
  });

  it('keeps the new backup when the phone clock is in the past', async () => {
    await createBackups(store, 5);
    services.clock.setNow(new Date('2020-01-01T09:00'));
    await createBackups(store);
    expect((await listBackups(services))[0].id).toBe(store.getState().settings.lastBackupFileId);
  });

  it('counts a file that a retry duplicated as one backup', async () => {
    await createBackups(store, 4);
    await services.driveClient.upload(getDriveFiles(services, 'backup-').at(-1));
    await createBackups(store);
    expect(new Set(getDriveFiles(services, 'backup-').map((file) => file.name)).size).toBe(5);
  });

  it('downloads no backup while this phone has every photo on Drive', async () => {
    await createBackups(store, 6);
    expect(getCallNames('download')).toEqual([]);
  });

  it.each([
    [4, 2],
    [5, 0],
  ])(
    'after %i backups without a deleted log keeps %i of its photos',
    async (backupCount, photoCount) => {
      await createBackups(store);
      await deleteLogWithPhotos(store);
      await createBackups(store, backupCount);
      expect(getDriveFiles(services, 'photo-')).toHaveLength(photoCount);
    },
  );

  it('deletes no photo while a kept backup cannot be read', async () => {
    await createBackups(store);
    await deleteLogWithPhotos(store);
    await createBackups(store, 4);
    getDriveFiles(services, 'backup-').at(-1).bytes.fill(0);
    await createBackups(store);
    expect(getDriveFiles(services, 'photo-')).toHaveLength(2);
  });

  it('succeeds although the clean-up fails', async () => {
    services.driveClient.getFault = ({ method }) => method === 'remove' && 'offline';
    await createBackups(store, 6);
    expect(store.getState().backupJob.status).toBe('done');
  });

  it.each([
    ['an unreadable day', () => corruptStoredValue(services, YESTERDAY)],
    ['a missing photo file', () => services.photoFiles.files.clear()],
  ])('prunes nothing after a backup with %s', async (_description, damageData) => {
    damageData();
    await createBackups(store, 6);
    expect(getDriveFiles(services, 'backup-')).toHaveLength(6);
  });
});
