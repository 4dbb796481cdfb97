import { screen } from '@testing-library/react-native';
import { buildCheckIn, buildHistory } from '../../dev/sampleData/history';
import { buildReminder, buildRoutine } from '../../dev/sampleData/routines';
import {
  enterPasscode,
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressButtons,
  pressControl,
  renderApp,
  saveCheckIn,
  sendEvent,
  setSwitchValue,
  suspendAndResume,
} from '../utils/app';
import {
  buildDayRecord,
  createTestServices,
  readStoredData,
  readStoredRoutines,
  readStoredSettings,
  TODAY,
} from '../utils/services';

const DAY_MS = 24 * 60 * 60 * 1000;
const FAILURE_WORDING = /streak|missed|fail|overdue|behind|should/i;

const routine = buildRoutine();

async function createWeekdayRoutine() {
  await pressButton('Create a routine');
  await fillField('Name', 'Evening skin');
  await pressControl('radio', 'Evening');
  await pressControl('checkbox', 'Saturday');
  await pressControl('checkbox', 'Sunday');
  await fillField('Step 1', 'Cleanse');
  await sendEvent(screen.getByLabelText('Step 1'), 'submitEditing');
  await fillField('Step 2', 'Serum');
  await pressButton('Add a step');
  await fillField('Step 3', 'Moisturize');
  await pressButtons('More points', 'Save routine');
}

async function enableReminder() {
  await openTab('Routines');
  await pressButtons(/^Evening skin/, 'Edit');
  await setSwitchValue('Reminder', true);
}

async function enableLockAndLeave(services) {
  await openTab('Settings');
  await pressButton(/^App lock/);
  await setSwitchValue('Lock Enoughly', true);
  await enterPasscode('1234');
  await pressButton('Continue');
  await enterPasscode('1234');
  await suspendAndResume(services, 120_000);
}

describe('1. onboarding', () => {
  it('ends on Home with the empty state and the check-in card', async () => {
    await renderApp(createTestServices());
    await pressButtons('Next', 'Next', 'Next', 'Next', 'Maybe later');
    expect(screen.getByText('No routines yet')).toBeOnTheScreen();
    expect(screen.getByText('How are you today?')).toBeOnTheScreen();
  });
});

describe('2. create routine', () => {
  it('stores the entered fields', async () => {
    const services = await launchApp();
    await createWeekdayRoutine();
    expect(await readStoredRoutines(services)).toMatchObject([
      {
        name: 'Evening skin',
        days: [1, 2, 3, 4, 5],
        points: 4,
        steps: [{ title: 'Cleanse' }, { title: 'Serum' }, { title: 'Moisturize' }],
      },
    ]);
  });

  it('lists it under Evening on a Friday', async () => {
    await launchApp();
    await createWeekdayRoutine();
    expect(screen.getByRole('heading', { name: 'Evening' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Evening skin, Full, 3 steps')).toBeOnTheScreen();
  });

  it('omits it on a Saturday', async () => {
    const services = await launchApp();
    await createWeekdayRoutine();
    await suspendAndResume(services, DAY_MS);
    expect(screen.getByText('Nothing scheduled today')).toBeOnTheScreen();
  });
});

describe('3. Light suggestion', () => {
  it('suggests Light with a supportive line for energy 2 and stress 3', async () => {
    await launchApp({ routines: [routine] });
    await saveCheckIn({ Energy: 2, Stress: 3 });
    expect(screen.getByLabelText('Evening skin, Light, 2 steps')).toBeOnTheScreen();
    expect(screen.getByText(/the short version of each routine is plenty/)).toBeOnTheScreen();
  });
});

describe('4. Rest suggestion', () => {
  it('suggests Rest for energy 1, stress 5 and sleep 3', async () => {
    await launchApp({ routines: [routine] });
    await saveCheckIn({ Energy: 1, Stress: 5, 'Sleep quality': 3 });
    expect(screen.getByLabelText('Evening skin, Rest, No steps')).toBeOnTheScreen();
  });
});

describe('5. check-in snapshot', () => {
  async function editIntention() {
    const checkIn = buildCheckIn(TODAY, { intention: 'Walk' });
    const services = await launchApp({ dayRecords: [buildDayRecord(TODAY, { checkIn })] });
    await pressButton('Edit check-in');
    await fillField('Today’s intention', 'Early night');
    await pressButton('Save check-in');
    return services;
  }

  it.each(['Home', 'Progress'])('shows the edited intention on %s', async (tabName) => {
    await editIntention();
    await openTab(tabName);
    expect(screen.getByText(/“Early night”/)).toBeOnTheScreen();
  });

  it('keeps one record for today', async () => {
    const { dayRecords } = await readStoredData(await editIntention());
    expect(dayRecords).toMatchObject([{ date: TODAY, checkIn: { intention: 'Early night' } }]);
  });
});

describe('6. points', () => {
  it('shows 2 points and a filled bar for a 4-point routine logged as Light', async () => {
    await launchApp({ routines: [routine] });
    await pressButtons(/^Evening skin/, 'Finish Light');
    await openTab('Progress');
    expect(screen.getByLabelText('2 points')).toBeOnTheScreen();
    const bar = screen.getByTestId(`bar-${TODAY}-light`, { includeHiddenElements: true });
    expect(bar.props.height).toBeGreaterThan(50);
  });
});

describe('7. skip', () => {
  async function skipRoutine() {
    await launchApp({ routines: [routine] });
    await pressButtons(/^Evening skin/, 'Skip and rest');
  }

  it.each(['Home', 'Progress'])('shows "Chose rest" and 1 point on %s', async (tabName) => {
    await skipRoutine();
    await openTab(tabName);
    expect(screen.getByLabelText(/^Evening skin, Chose rest, \+?1 point$/)).toBeOnTheScreen();
  });

  it.each(['Home', 'Progress'])('uses no failure wording on %s', async (tabName) => {
    await skipRoutine();
    await openTab(tabName);
    expect(screen.queryAllByText(FAILURE_WORDING)).toHaveLength(0);
    expect(screen.queryAllByLabelText(FAILURE_WORDING)).toHaveLength(0);
  });
});

describe('8. photos', () => {
  it('deletes the photo files and the history entry with the log', async () => {
    const { photoFiles } = await launchApp({ routines: [routine] });
    await pressButtons(/^Evening skin/, 'Choose photo');
    await fillField('Note', 'Calmer');
    await pressButton(/^Complete Full/);
    expect(photoFiles.files.size).toBe(2);

    await openTab('Progress');
    await pressButtons(/note · 2 photos/, 'Delete log', 'Delete');

    expect(photoFiles.files.size).toBe(0);
    expect(screen.getByText('Your rhythm will appear here')).toBeOnTheScreen();
  });
});

describe('9. reminder', () => {
  it('has a notification due at 21:00 on the selected weekday', async () => {
    const { notifier } = await launchApp({
      routines: [buildRoutine({ days: [5], timeOfDay: 'morning' })],
    });
    await enableReminder();
    await pressButton(/^Reminder time/);
    await sendEvent(
      screen.getByTestId('time-picker'),
      'valueChange',
      {},
      new Date(`${TODAY}T21:00Z`),
    );
    await pressButton('Save routine');
    expect(notifier.getDueRequests(new Date(`${TODAY}T21:00`))).toMatchObject([
      { title: 'Evening skin', weekday: 5 },
    ]);
  });

  it('shows the settings hint when permission is denied', async () => {
    const { notifier } = await launchApp({ routines: [routine] });
    notifier.promptAnswer = 'denied';
    await enableReminder();
    expect(screen.getByText('Notifications off in system settings')).toBeOnTheScreen();
  });
});

describe('10. lock', () => {
  it('shows the lock screen after 2 minutes in the background', async () => {
    await enableLockAndLeave(await launchApp());
    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  });

  it('starts a 30 s cooldown after 5 wrong entries', async () => {
    await enableLockAndLeave(await launchApp());
    await enterPasscode('0000'.repeat(5));
    expect(screen.getByText(/Try again in 30 seconds/)).toBeOnTheScreen();
  });
});

describe('11. backup and restore', () => {
  it('returns routines, logs, photos and reminders after an erase', async () => {
    const routines = [buildRoutine({ reminder: buildReminder() })];
    const services = await launchApp({ routines, dayRecords: buildHistory(routines, TODAY, 10) });
    const { dayRecords, photoBytes } = await readStoredData(services);
    services.notifier.permission = 'granted';

    await openTab('Settings');
    await pressButtons(/^Google Drive backup/, 'Connect Google Drive', 'Back up now', 'Back');
    await pressButtons(/^Erase all data/, 'Erase everything');
    await pressButtons('Restore a backup', 'Connect Google Drive', /^Restore backup from/);
    await pressButtons('Replace and restore', 'Go to Home');

    expect(screen.getByLabelText('Evening skin, Light, 2 steps')).toBeOnTheScreen();
    expect(await readStoredData(services)).toMatchObject({ dayRecords, photoBytes });
    expect(services.notifier.requests).toMatchObject([{ title: 'Evening skin', hour: 21 }]);
  });
});

describe('12. backup offline', () => {
  it('shows the error and leaves lastBackupAt unchanged', async () => {
    const lastBackupAt = '2027-01-01T10:00:00.000Z';
    const services = await launchApp({ settings: { driveConnected: true, lastBackupAt } });
    services.driveClient.getFault = () => 'offline';

    await openTab('Settings');
    await pressButtons(/^Google Drive backup/, 'Back up now');

    expect(
      screen.getByRole('heading', { name: 'No connection, try again later' }),
    ).toBeOnTheScreen();
    expect(await readStoredSettings(services)).toMatchObject({ lastBackupAt });
  });
});
