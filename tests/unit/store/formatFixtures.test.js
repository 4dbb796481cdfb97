import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createBackups, restoreLatestBackup } from '../../utils/backup';
import { createTestServices, getDriveFiles, loadStore, readStoredData } from '../../utils/services';

// The fixtures hold the same records in the released version 1 formats. Never regenerate them.
const readFixture = (name) => readFileSync(join(__dirname, '../../fixtures', name));
const backupBytes = readFixture('backup-v1.json');
const backupDocument = JSON.parse(backupBytes);
const storageDump = JSON.parse(readFixture('storage-v1.json'));

const { generation } = storageDump.storageMetadata;
const expectedRecords = {
  ...storageDump[`${generation}:routines`],
  dayRecords: Object.values(storageDump).filter((value) => value.logs),
};

async function openStorageFixture() {
  const services = createTestServices();
  for (const [key, value] of Object.entries(storageDump)) {
    services.storage.values.set(key, JSON.stringify(value));
  }
  return { services, ...(await loadStore(services)) };
}

describe('version 1 storage', () => {
  it('loads its settings', async () => {
    const { getState } = await openStorageFixture();
    expect(getState()).toMatchObject({ loadStatus: 'ready', settings: storageDump.settings });
  });

  it('loads every record whole', async () => {
    const { services } = await openStorageFixture();
    expect(await readStoredData(services)).toMatchObject(expectedRecords);
  });

  it('backs up to the tables of the version 1 backup', async () => {
    const store = await openStorageFixture();
    await createBackups(store);
    const [{ bytes }] = getDriveFiles(store.services, 'backup-');
    const { manifest, ...expectedTables } = backupDocument;
    expect(JSON.parse(new TextDecoder().decode(bytes))).toMatchObject(expectedTables);
  });
});

describe('version 1 backup', () => {
  it('restores every record whole', async () => {
    const services = createTestServices();
    for (const { fileName } of backupDocument.photos) {
      await services.driveClient.upload({ name: `photo-${fileName}`, bytes: new Uint8Array(4) });
    }
    await services.driveClient.upload({
      name: 'backup-2027-01-08T09-00-00-000Z.json',
      bytes: backupBytes,
    });
    await restoreLatestBackup({ services, ...(await loadStore(services)) });
    expect(await readStoredData(services)).toMatchObject(expectedRecords);
  });
});
