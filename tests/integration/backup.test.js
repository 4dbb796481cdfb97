import { screen } from '@testing-library/react-native';
import { buildHistory } from '../../dev/sampleData/history';
import { buildRoutine } from '../../dev/sampleData/routines';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressButtons,
  relaunchApp,
  renderApp,
} from '../utils/app';
import { createBackups, createConnectedStore } from '../utils/backup';
import {
  corruptStoredValue,
  createTestServices,
  getDriveFiles,
  readStoredData,
  readStoredSettings,
  TODAY,
  YESTERDAY,
} from '../utils/services';

const routines = [buildRoutine()];

let services;

async function openBackupScreen() {
  await openTab('Settings');
  await pressButton(/^Google Drive backup/);
}

async function launchConnected(dayCount = 3) {
  const dayRecords = buildHistory(routines, TODAY, dayCount);
  services = await launchApp({ routines, dayRecords, settings: { driveConnected: true } });
  await openBackupScreen();
}

const restoreBackup = () => pressButtons(/^Restore backup from/, 'Replace and restore');

async function connectAndRestore() {
  await pressButtons('Restore a backup', 'Connect Google Drive');
  await restoreBackup();
}

function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('connecting', () => {
  beforeEach(async () => {
    services = await launchApp();
  });

  it('makes no Drive call until asked', async () => {
    await openBackupScreen();
    expect(services.driveClient.calls).toEqual([]);
  });

  it('shows no error when the browser is closed', async () => {
    services.driveAuth.willSignIn = false;
    await openBackupScreen();
    await pressButton('Connect Google Drive');
    expectHeading('A copy in your own Drive');
  });

  it('can be left while sign-in is pending', async () => {
    services.driveAuth.signIn = () => new Promise(() => {});
    await openBackupScreen();
    await pressButtons('Connect Google Drive', 'Back', 'Stop and leave');
    expect(screen.getByLabelText('Google Drive backup, Not connected')).toBeOnTheScreen();
  });

  it('is unavailable in a build without client ids', async () => {
    services.driveAuth.isConfigured = false;
    await openBackupScreen();
    expectHeading('Backup isn’t available in this build');
  });
});

describe('backing up', () => {
  beforeEach(() => launchConnected());

  it('lists the backup with its device and counts', async () => {
    await pressButton('Back up now');
    expect(screen.getByText('Pixel 8 · 2 logs · 2 photos')).toBeOnTheScreen();
  });

  it.each([
    ['reconnect', 'Please reconnect Google Drive'],
    ['driveFull', 'Your Google Drive is full'],
  ])('explains the %s error', async (fault, expectedHeading) => {
    services.driveClient.getFault = () => fault;
    await pressButton('Back up now');
    expectHeading(expectedHeading);
  });

  it.each([[['Cancel']], [['Back', 'Stop and leave']]])('stops after %j', async (buttonNames) => {
    services.driveClient.delayMs = 5000;
    await pressButtons('Back up now', ...buttonNames);
    await advanceTime(services, 60_000);
    expect(services.driveClient.files.size).toBe(0);
  });

  it.each([
    ['1 day couldn’t be read', () => corruptStoredValue(services, YESTERDAY)],
    ['2 photos couldn’t be found', () => services.photoFiles.files.clear()],
  ])('reports that %s', async (expectedText, damageData) => {
    damageData();
    await pressButton('Back up now');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('asks first when Drive has backups from another install', async () => {
    await createBackups(await createConnectedStore({ driveClient: services.driveClient }));
    await pressButton('Back up now');
    expect(screen.getByRole('button', { name: 'Restore the latest backup' })).toBeOnTheScreen();
    await pressButton('Back up anyway');
    expect(getDriveFiles(services, 'backup-')).toHaveLength(2);
  });

  it('keeps the backups after disconnecting', async () => {
    await pressButtons('Back up now', 'Disconnect Google Drive', 'Disconnect');
    expect(await readStoredSettings(services)).toMatchObject({ driveConnected: false });
    expect(getDriveFiles(services, 'backup-')).toHaveLength(1);
  });
});

describe('restoring', () => {
  it('returns identical records and photo bytes after save, backup, erase and relaunch', async () => {
    services = await launchApp({ routines, settings: { driveConnected: true } });
    await pressButtons(/^Evening skin/, 'Choose photo', 'Finish Light');
    const expectedData = await readStoredData(services);

    await openBackupScreen();
    await pressButtons('Back up now', 'Back', /^Erase all data/, 'Erase everything');
    await connectAndRestore();
    await relaunchApp(services);

    expect(await readStoredData(services)).toEqual(expectedData);
  });

  it.each([
    ['{"manifest":{"schemaVersion":2}}', 'Update the app to restore this backup'],
    ['{"manifest":{"sche', 'This backup is damaged'],
  ])('refuses the file %s with %j', async (text, expectedHeading) => {
    await launchConnected();
    await pressButton('Back up now');
    getDriveFiles(services, 'backup-')[0].bytes = new TextEncoder().encode(text);
    await restoreBackup();
    expectHeading(expectedHeading);
  });

  it('restores the rest when a photo is missing', async () => {
    await launchConnected();
    await pressButton('Back up now');
    services.photoFiles.files.clear();
    services.driveClient.files.delete(getDriveFiles(services, 'photo-')[0].id);
    await restoreBackup();
    await pressButton('Restore the rest');
    expect((await readStoredData(services)).photoBytes).toEqual([
      getDriveFiles(services, 'photo-')[0].bytes,
    ]);
  });

  it('stops when the app is remounted', async () => {
    await launchConnected();
    await pressButton('Back up now');
    const metadata = services.storage.values.get('storageMetadata');
    services.driveClient.delayMs = 5000;
    await restoreBackup();
    await relaunchApp(services);
    await advanceTime(services, 60_000);
    expect(services.storage.values.get('storageMetadata')).toBe(metadata);
  });

  it('opens without the lock after a reinstall', async () => {
    const source = await createConnectedStore({ settings: { lockEnabled: true } });
    await createBackups(source);
    const { driveClient, secureStore } = source.services;
    services = await renderApp({ ...createTestServices(), driveClient, secureStore });
    await connectAndRestore();
    await relaunchApp(services);
    expect(screen.getByText('Evening skin')).toBeVisible();
  });

  it.each(['storageMetadata', 'settings', ':routines'])(
    'recovers from a corrupt %s value',
    async (keySuffix) => {
      const source = await createConnectedStore();
      await createBackups(source);
      await source.actions.disconnectDrive();
      corruptStoredValue(source.services, keySuffix);
      await renderApp(source.services);
      await connectAndRestore();
      await pressButton('Go to Home');
      expect(screen.getByText('Evening skin')).toBeOnTheScreen();
    },
  );
});

describe('when photo 80 of 160 stalls in a restore', () => {
  let localData;

  beforeEach(async () => {
    await launchConnected(560);
    await pressButton('Back up now');
    localData = await readStoredData(services);
    const stalledName = getDriveFiles(services, 'photo-')[79].name;
    services.driveClient.getFault = ({ name }) => name === stalledName && 'stall';
    await restoreBackup();
  });

  it('shows the progress', () => {
    expect(screen.getByText('Photo 80 of 160')).toBeOnTheScreen();
  });

  it('times out with the local data intact', async () => {
    await advanceTime(services, 30_000);
    expectHeading('Google Drive took too long');
    expect(await readStoredData(services)).toEqual(localData);
  });

  it('succeeds on a retry', async () => {
    await advanceTime(services, 30_000);
    services.driveClient.getFault = () => null;
    await pressButton('Try again');
    expectHeading('Restored');
  });
});
