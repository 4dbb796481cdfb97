import { screen } from '@testing-library/react-native';
import { buildCheckIn, buildLog } from '../../dev/sampleData/history';
import { buildRoutine } from '../../dev/sampleData/routines';
import {
  advanceTime,
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressButtons,
  pressControl,
  saveCheckIn,
  suspendAndResume,
} from '../utils/app';
import {
  buildDayRecord,
  readStoredData,
  readStoredLogs,
  TODAY,
  YESTERDAY,
} from '../utils/services';

const MINUTE_MS = 60_000;
const SATURDAY = '2027-01-09';

const routine = buildRoutine({ days: [1, 2, 3, 4, 5] });
const routines = [routine];

describe('midnight', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({ routines, now: `${TODAY}T23:58` });
  });

  it.each([
    ['stays open', advanceTime],
    ['resumes', suspendAndResume],
  ])('shows the new day without a check-in when the app %s', async (_description, passTime) => {
    await saveCheckIn({});
    await passTime(services, 4 * MINUTE_MS);
    expect(screen.getByText('Saturday, January 9')).toBeOnTheScreen();
    expect(screen.getByText('Check in to tailor today')).toBeOnTheScreen();
  });

  it.each([
    ['log', /^Evening skin/, 'Finish Light'],
    ['check-in', 'Check in', 'Save check-in'],
  ])('saves a %s under the date that it opened for', async (_description, openName, saveName) => {
    await pressButton(openName);
    await advanceTime(services, 4 * MINUTE_MS);
    await pressButton(saveName);
    expect((await readStoredData(services)).dayRecords).toMatchObject([{ date: TODAY }]);
  });
});

describe('after midnight', () => {
  it('logs an evening routine for yesterday with the check-in of yesterday', async () => {
    const dayRecords = [buildDayRecord(TODAY, { checkIn: buildCheckIn(TODAY, { energy: 2 }) })];
    const services = await launchApp({ routines, dayRecords, now: `${SATURDAY}T00:40` });
    await pressButtons(/^Still Friday for you/, 'Log Evening skin as Light');
    expect(await readStoredLogs(services)).toMatchObject([{ date: TODAY, version: 'light' }]);
  });

  it('shows today again when the app resumes in the morning', async () => {
    const services = await launchApp({ routines, now: `${SATURDAY}T00:40` });
    await pressButton(/^Still Friday for you/);
    await suspendAndResume(services, 480 * MINUTE_MS);
    expect(screen.getByText('Saturday, January 9')).toBeOnTheScreen();
  });

  it('stops offering yesterday at 04:00', async () => {
    await launchApp({ routines, now: `${SATURDAY}T04:00` });
    expect(screen.queryByText(/^Still Friday/)).not.toBeOnTheScreen();
  });

  it('does not offer yesterday when its evening routines are logged', async () => {
    const dayRecords = [buildDayRecord(TODAY, { logs: [buildLog(routine, TODAY)] })];
    await launchApp({ routines, dayRecords, now: `${SATURDAY}T00:40` });
    expect(screen.queryByText(/^Still Friday/)).not.toBeOnTheScreen();
  });
});

describe('past days', () => {
  it('offers today and 7 past days', async () => {
    await launchApp();
    await pressButton('Choose a day');
    expect(screen.getAllByRole('radio')).toHaveLength(8);
  });

  it('marks a selected past day', async () => {
    await launchApp();
    await pressButton('Choose a day');
    await pressControl('radio', 'Yesterday');
    expect(screen.getByText('You’re looking at a past day')).toBeOnTheScreen();
  });

  it('passes the selected day to Run Routine', async () => {
    const services = await launchApp({ routines });
    await pressButton('Choose a day');
    await pressControl('radio', 'Yesterday');
    await pressButtons(/^Evening skin/, 'Finish Light');
    expect(await readStoredLogs(services)).toMatchObject([{ date: YESTERDAY }]);
  });
});

describe('travel west', () => {
  it('edits a log that is dated tomorrow and keeps its date', async () => {
    const dayRecords = [buildDayRecord(SATURDAY, { logs: [buildLog(routine, SATURDAY)] })];
    const services = await launchApp({ routines, dayRecords });
    await openTab('Progress');
    await pressButton(/^Evening skin, Full/);
    await fillField('Note', 'On the plane');
    await pressButton('Save changes');
    expect(await readStoredLogs(services)).toMatchObject([
      { date: SATURDAY, note: 'On the plane' },
    ]);
  });
});
