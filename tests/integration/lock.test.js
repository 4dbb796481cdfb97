import { screen } from '@testing-library/react-native';
import { buildRoutine } from '../../dev/sampleData/routines';
import { TEST_PASSCODE } from '../../dev/sampleData/seed';
import {
  advanceTime,
  emitSystemEvent,
  enterPasscode,
  fillField,
  openTab,
  pressAndroidBack,
  pressButton,
  pressButtons,
  relaunchApp,
  renderApp,
  suspendAndResume,
} from '../utils/app';
import { corruptStoredValue, createSeededServices, failStorageWrites } from '../utils/services';

const routine = buildRoutine();

let services;

beforeEach(async () => {
  const settings = { lockEnabled: true, biometricEnabled: true };
  services = await createSeededServices({ routines: [routine], settings });
});

const enterWrongPasscodes = (attemptCount) => enterPasscode('0000'.repeat(attemptCount));

function expectLocked() {
  expect(screen.getByRole('button', { name: 'Forgot passcode?' })).toBeOnTheScreen();
  expect(screen.queryByText('Evening skin')).not.toBeOnTheScreen();
}

function expectUnlocked() {
  expect(screen.getByText('Evening skin')).toBeVisible();
}

describe('at launch', () => {
  beforeEach(() => renderApp(services));

  it('shows no content', expectLocked);

  it('protects the app switcher', () => {
    expect(services.systemUi.calls).toContainEqual(['setAppSwitcherProtection', true]);
  });

  it('unlocks on the fifth entry', async () => {
    await enterWrongPasscodes(4);
    await enterPasscode(TEST_PASSCODE);
    expectUnlocked();
  });

  it('unlocks while the disk is full', async () => {
    failStorageWrites(services);
    await enterPasscode(TEST_PASSCODE);
    expectUnlocked();
  });

  it('stays locked after Back', async () => {
    await pressAndroidBack();
    expectLocked();
  });

  it('opens a tapped reminder only after unlocking', async () => {
    await emitSystemEvent(() => services.notifier.tapNotification(routine.id));
    expectLocked();
    await enterPasscode(TEST_PASSCODE);
    expect(screen.getByText('Today · Skincare')).toBeOnTheScreen();
  });

  it('keeps the count of wrong entries across a relaunch', async () => {
    await enterWrongPasscodes(4);
    await relaunchApp(services);
    await enterWrongPasscodes(1);
    expect(screen.getByText(/Try again in 30 seconds/)).toBeOnTheScreen();
  });

  it('erases from "Forgot passcode?"', async () => {
    await pressButtons('Forgot passcode?', 'Erase all data', 'Erase everything');
    expect(screen.getByLabelText('Slide 1 of 3')).toBeOnTheScreen();
  });
});

describe('the cooldown', () => {
  beforeEach(async () => {
    await renderApp(services);
    await enterWrongPasscodes(5);
  });

  it('refuses the correct passcode', async () => {
    await enterPasscode(TEST_PASSCODE);
    expectLocked();
  });

  it('continues after a relaunch', async () => {
    services.clock.advance(12_000);
    await relaunchApp(services);
    expect(screen.getByText(/Try again in 18 seconds/)).toBeOnTheScreen();
  });

  it('ends 30 s after the clock is set back', async () => {
    services.clock.setNow(new Date('2027-01-08T01:00'));
    await advanceTime(services, 1000);
    expect(screen.getByText(/Try again in 30 seconds/)).toBeOnTheScreen();
    await advanceTime(services, 30_000);
    await enterPasscode(TEST_PASSCODE);
    expectUnlocked();
  });
});

describe('after unlocking', () => {
  beforeEach(async () => {
    await renderApp(services);
    await enterPasscode(TEST_PASSCODE);
  });

  const setAppState = (status) => emitSystemEvent(() => services.appState.setState(status));

  it('stays unlocked after exactly 60 s in the background', async () => {
    await suspendAndResume(services, 60_000);
    expectUnlocked();
  });

  it('locks after more than 60 s in the background', async () => {
    await suspendAndResume(services, 60_001);
    expectLocked();
  });

  it('does not count the time while inactive', async () => {
    await setAppState('inactive');
    services.clock.advance(120_000);
    await setAppState('active');
    expectUnlocked();
  });

  it('locks when the clock is set back to the time of leaving', async () => {
    const leftAt = services.clock.getNow();
    await setAppState('background');
    services.clock.advance(120_000);
    services.clock.setNow(leftAt);
    await setAppState('active');
    expectLocked();
  });

  it('hides the content in the app switcher', async () => {
    await setAppState('inactive');
    expect(screen.getByText('Evening skin', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('covers an open sheet', async () => {
    await pressButton('Choose a day');
    await suspendAndResume(services, 120_000);
    expect(screen.getByText('Yesterday', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('drops an open dialog when the data is erased from the lock screen', async () => {
    await openTab('Routines');
    await pressButtons(/^Evening skin/, 'Delete');
    await suspendAndResume(services, 120_000);
    await pressButtons('Forgot passcode?', 'Erase all data', 'Erase everything');
    expect(screen.getByLabelText('Slide 1 of 3')).toBeOnTheScreen();
    expect(screen.queryByText(/Evening skin/)).not.toBeOnTheScreen();
  });

  it('keeps the draft when choosing a photo takes two minutes', async () => {
    const { photoSources } = services;
    let closePicker;
    photoSources.pickImageUris = () => new Promise((resolve) => (closePicker = resolve));
    await pressButton(/^Evening skin/);
    await fillField('Note', 'Calmer');
    await pressButton('Choose photo');

    await suspendAndResume(services, 120_000);
    await emitSystemEvent(() => closePicker(photoSources.pickedUris));
    await enterPasscode(TEST_PASSCODE);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Calmer');
    expect(screen.getAllByLabelText(/^Open photo/)).toHaveLength(2);
  });
});

describe('biometrics', () => {
  beforeEach(() => {
    services.biometrics.enrolledType = 'faceId';
  });

  it('unlocks at launch', async () => {
    await renderApp(services);
    expectUnlocked();
  });

  it('stays locked when cancelled', async () => {
    services.biometrics.willSucceed = false;
    await renderApp(services);
    expectLocked();
  });

  it('prompts once for each lock', async () => {
    services.biometrics.willSucceed = false;
    await renderApp(services);
    await suspendAndResume(services);
    expect(services.biometrics.promptCount).toBe(1);
  });

  it('allows a new passcode when the hash is lost', async () => {
    services.secureStore.values.clear();
    await renderApp(services);
    await pressButtons(...'9876', 'Continue', ...'9876');
    services.biometrics.enrolledType = null;
    await relaunchApp(services);
    await enterPasscode('9876');
    expectUnlocked();
  });
});

describe('with damaged storage', () => {
  it.each([
    ['the hash is lost', () => services.secureStore.values.clear()],
    ['the secure store throws', () => (services.secureStore.shouldFail = () => true)],
    ['the settings are unreadable', () => corruptStoredValue(services, 'settings')],
  ])('stays locked when %s', async (_description, damageStorage) => {
    damageStorage();
    await renderApp(services);
    expectLocked();
  });
});
