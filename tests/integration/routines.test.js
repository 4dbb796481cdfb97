import { screen } from '@testing-library/react-native';
import { buildLog } from '../../dev/sampleData/history';
import { buildRoutine } from '../../dev/sampleData/routines';
import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressButtons,
  pressControl,
  relaunchApp,
} from '../utils/app';
import { buildDayRecord, readStoredLogs, readStoredRoutines, YESTERDAY } from '../utils/services';

const routines = [
  buildRoutine({ order: 0 }),
  buildRoutine({ name: 'Long bath', days: [0], order: 1 }),
];
const log = buildLog(routines[0], YESTERDAY);

describe('Routines', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({
      routines,
      dayRecords: [buildDayRecord(YESTERDAY, { logs: [log] })],
    });
    await openTab('Routines');
  });

  it('keeps a new order after a relaunch', async () => {
    await pressButtons(/^Long bath/, 'Move up');
    await relaunchApp(services);
    await openTab('Routines');
    expect(screen.getAllByLabelText(/^Reorder/)[0]).toHaveAccessibleName('Reorder Long bath');
  });

  it('hides an archived routine from Home', async () => {
    await pressButtons(/^Evening skin/, 'Archive');
    await openTab('Home');
    expect(screen.getByText('Nothing scheduled today')).toBeOnTheScreen();
  });

  it('still shows an archived routine on a day that it was logged', async () => {
    await pressButtons(/^Evening skin/, 'Archive');
    await openTab('Home');
    await pressButton('Choose a day');
    await pressControl('radio', 'Yesterday');
    expect(screen.getByLabelText(/^Evening skin, Full done/)).toBeOnTheScreen();
  });

  it('returns an unarchived routine to Home', async () => {
    await pressButtons(/^Evening skin/, 'Archive', 'Archived (1)', /^Evening skin/, 'Unarchive');
    await openTab('Home');
    expect(screen.getByLabelText(/^Evening skin, Full/)).toBeOnTheScreen();
  });

  it('runs a routine on a day that it is not scheduled', async () => {
    await pressButtons(/^Long bath/, 'Do it today', 'Finish Light');
    expect(screen.getByLabelText(/^Long bath, Light done/)).toBeOnTheScreen();
  });

  it('returns to Home after each run', async () => {
    await pressButtons(/^Long bath/, 'Do it today', 'Finish Light');
    await openTab('Routines');
    await pressButtons(/^Evening skin/, 'Do it today', 'Finish Light');
    expect(screen.getByLabelText('Home')).toBeSelected();
  });

  it('keeps the routine when deleting is declined', async () => {
    await pressButtons(/^Evening skin/, 'Delete', 'Keep it');
    expect(await readStoredRoutines(services)).toEqual(routines);
  });

  it('lists the logs of a deleted routine under its name', async () => {
    await pressButtons(/^Evening skin/, 'Delete', 'Delete');
    await openTab('Progress');
    expect(screen.getByLabelText(/^Evening skin, Full .* deleted routine/)).toBeOnTheScreen();
  });

  it('leaves old logs unchanged when the routine is edited', async () => {
    await pressButtons(/^Evening skin/, 'Edit', 'More points', 'Remove step 1');
    await fillField('Name', 'Night care');
    await pressControl('radio', 'Other');
    await pressButton('Save routine');
    expect(screen.getByLabelText(/^Night care/)).toBeOnTheScreen();
    expect(await readStoredLogs(services)).toEqual([log]);
  });
});

describe('the routine limit', () => {
  it('is explained before the editor opens', async () => {
    await launchApp({
      routines: Array.from({ length: 100 }, () => buildRoutine({ archived: true })),
    });
    await openTab('Routines');
    await pressButton('Create a routine');
    expect(screen.getByRole('alert')).toHaveTextContent(/room for 100 routines/);
  });
});
