import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildHistory } from '../../dev/sampleData/history';
import { buildReminder, buildRoutine } from '../../dev/sampleData/routines';
import { TEST_PASSCODE } from '../../dev/sampleData/seed';
import {
  enterPasscode,
  launchApp,
  openTab,
  pressButton,
  pressButtons,
  pressControl,
  relaunchApp,
  suspendAndResume,
} from '../utils/app';
import { failStorageWrites, TODAY } from '../utils/services';

let services;

describe('Settings', () => {
  beforeEach(async () => {
    services = await launchApp();
    await openTab('Settings');
  });

  it.each(['Sage', 'Compact'])('keeps the choice %s after a relaunch', async (name) => {
    await pressControl('radio', name);
    await relaunchApp(services);
    await openTab('Settings');
    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it('applies only the stored theme at launch', async () => {
    await pressControl('radio', 'Dusk');
    services.systemUi.calls.length = 0;
    await relaunchApp(services);
    const themeCalls = services.systemUi.calls.filter(([name]) => name === 'applyTheme');
    expect(themeCalls).toMatchObject([['applyTheme', { colorScheme: 'dark' }]]);
  });

  it('refreshes the notification status on return from system settings', async () => {
    services.notifier.permission = 'granted';
    await suspendAndResume(services);
    expect(screen.getByLabelText('Notifications, Allowed')).toBeOnTheScreen();
  });

  it('links to "Alarms & reminders" on Android only', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    await pressButton(/^Notifications/);
    expect(screen.queryAllByLabelText(/^Alarms & reminders/)).toHaveLength(
      Platform.select({ android: 1, ios: 0 }),
    );
  });

  it.each([/Version 1\.0\.0/, /not a medical tool/])('shows %p in About', async (expectedText) => {
    await pressButton(/^About Enoughly/);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('reports an erase that fails', async () => {
    failStorageWrites(services);
    await pressButtons(/^Erase all data/, 'Erase everything');
    expect(screen.getByRole('alert')).toHaveTextContent(/Erasing didn’t finish/);
  });
});

describe('Erase all data', () => {
  beforeEach(async () => {
    const routines = [buildRoutine({ reminder: buildReminder() })];
    const dayRecords = buildHistory(routines, TODAY, 3);
    services = await launchApp({ routines, dayRecords, settings: { lockEnabled: true } });
    services.notifier.permission = 'granted';
    services.driveAuth.isSignedIn = true;
    services.photoFiles.cachedUris = ['file:///cache/a.jpg'];
    await suspendAndResume(services);

    await enterPasscode(TEST_PASSCODE);
    await openTab('Settings');
    await pressButton(/^Erase all data/);
    await enterPasscode(TEST_PASSCODE);
    await pressButton('Erase everything');
  });

  it('removes everything from the phone', () => {
    const { storage, secureStore, photoFiles, notifier, driveAuth } = services;
    expect([...storage.values.keys()]).toEqual(['storageMetadata', 'settings']);
    expect(secureStore.values.size).toBe(0);
    expect(photoFiles.files.size).toBe(0);
    expect(photoFiles.cachedUris).toEqual([]);
    expect(notifier.requests).toEqual([]);
    expect(driveAuth.isSignedIn).toBe(false);
  });

  it('returns to onboarding', () => {
    expect(screen.getByLabelText('Slide 1 of 3')).toBeOnTheScreen();
  });
});
