import { screen } from '@testing-library/react-native';
import { TEST_PASSCODE } from '../../dev/sampleData/seed';
import {
  enterPasscode,
  launchApp,
  openTab,
  pressButton,
  pressButtons,
  relaunchApp,
  setSwitchValue,
  suspendAndResume,
} from '../utils/app';
import { readStoredSettings } from '../utils/services';

let services;

async function openLockSettings() {
  await openTab('Settings');
  await pressButton(/^App lock/);
}

function enterPasscodeTwice(firstEntry, secondEntry = firstEntry) {
  return pressButtons(...firstEntry, 'Continue', ...secondEntry);
}

describe('turning the lock on', () => {
  beforeEach(async () => {
    services = await launchApp();
    await openLockSettings();
    await setSwitchValue('Lock Enoughly', true);
  });

  it('requires 4 digits', async () => {
    await enterPasscode('123');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('accepts at most 6 digits', async () => {
    await enterPasscode('1234567');
    expect(screen.getByLabelText('6 digits entered')).toBeOnTheScreen();
  });

  it('starts again when the entries differ', async () => {
    await enterPasscodeTwice('1234', '1235');
    expect(screen.getByText(/Those didn’t match/)).toBeOnTheScreen();
  });

  it('stores a bcrypt hash and the length in the secure store', async () => {
    await enterPasscodeTwice('012345');
    expect(JSON.parse(services.secureStore.values.get('passcode'))).toEqual({
      passcodeHash: expect.stringMatching(/^\$2b\$08\$/),
      passcodeLength: 6,
    });
  });

  it('leaves the lock off when the hash cannot be stored', async () => {
    services.secureStore.shouldFail = () => true;
    await enterPasscodeTwice('1234');
    expect(await readStoredSettings(services)).toMatchObject({ lockEnabled: false });
  });

  it('offers enrolled biometrics', async () => {
    services.biometrics.enrolledType = 'faceId';
    await suspendAndResume(services);
    await enterPasscodeTwice('1234');
    await pressButton('Use Face ID');
    expect(await readStoredSettings(services)).toMatchObject({ biometricEnabled: true });
  });
});

describe('with the lock on', () => {
  beforeEach(async () => {
    services = await launchApp({ settings: { lockEnabled: true } });
    await enterPasscode(TEST_PASSCODE);
    await openLockSettings();
  });

  it.each([
    [TEST_PASSCODE, false],
    ['0000', true],
  ])('after turning off with passcode %s has lockEnabled %s', async (passcode, lockEnabled) => {
    await setSwitchValue('Lock Enoughly', false);
    await enterPasscode(passcode);
    expect(await readStoredSettings(services)).toMatchObject({ lockEnabled });
  });

  it('changes the passcode after authentication', async () => {
    await pressButton('Change passcode');
    await enterPasscode(TEST_PASSCODE);
    await enterPasscodeTwice('98765');
    await relaunchApp(services);
    await enterPasscode('98765');
    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });
});
