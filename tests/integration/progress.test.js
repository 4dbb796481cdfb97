import { screen } from '@testing-library/react-native';
import { createFakeDeviceInfo } from '../../dev/fakes/system';
import { buildCheckIn, buildHistory, buildLog } from '../../dev/sampleData/history';
import { buildRoutine } from '../../dev/sampleData/routines';
import {
  launchApp,
  openTab,
  pressButton,
  pressButtons,
  pressControl,
  relaunchApp,
  sendEvent,
} from '../utils/app';
import {
  buildDayRecord,
  getStorageOperations,
  readStoredLogs,
  TODAY,
  YESTERDAY,
} from '../utils/services';

const OLD_DATE = '2026-12-29';

const skin = buildRoutine();
const water = buildRoutine({
  name: 'Morning water',
  category: 'hydration',
  points: 2,
  archived: true,
});
const mask = buildRoutine({ name: 'Hair mask', category: 'haircare' });
const deletedRoutines = [{ id: mask.id, name: mask.name, deletedAt: mask.createdAt }];

function getHistoryNames() {
  const rows = screen.queryAllByRole('button', { name: /, (Full|Light|Chose rest).* points?$/ });
  return rows.map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

async function selectFilter(filterName, optionName) {
  await pressButton(new RegExp(`^Filter by ${filterName}`));
  await pressControl('radio', optionName);
}

describe('Progress', () => {
  const dayRecords = [
    buildDayRecord(TODAY, { logs: [buildLog(skin, TODAY, { version: 'light' })] }),
    buildDayRecord(YESTERDAY, {
      checkIn: buildCheckIn(YESTERDAY, { energy: 2, emotions: ['tired'], note: 'A long day' }),
      logs: [buildLog(skin, YESTERDAY), buildLog(water, YESTERDAY, { version: 'skipped' })],
    }),
    buildDayRecord(OLD_DATE, {
      logs: [buildLog(mask, OLD_DATE), buildLog({ ...skin, points: 9 }, OLD_DATE)],
    }),
  ];
  let services;

  beforeEach(async () => {
    services = await launchApp({ routines: [skin, water], deletedRoutines, dayRecords });
    await openTab('Progress');
  });

  it('totals the week', () => {
    expect(
      screen.getAllByLabelText(/^(2 days of care|7 points|2 completions|1 chose rest)$/),
    ).toHaveLength(4);
  });

  it('shows each routine by day', () => {
    expect(screen.getByLabelText('Evening skin: Thursday Full, Friday Light')).toBeOnTheScreen();
  });

  it('breaks the week down by category', () => {
    expect(screen.getByLabelText('Skincare: 6 points')).toBeOnTheScreen();
  });

  it('goes to an earlier week', async () => {
    await pressButton('Previous week');
    expect(screen.getByLabelText('Haircare: 4 points')).toBeOnTheScreen();
  });

  it('shows an empty week without totals', async () => {
    await pressButtons('Previous week', 'Previous week');
    expect(screen.getByText('A quiet week')).toBeOnTheScreen();
    expect(screen.queryByText('0')).not.toBeOnTheScreen();
  });

  it('starts the week on the first weekday of the phone', async () => {
    await relaunchApp({ ...services, deviceInfo: createFakeDeviceInfo({ firstWeekday: 0 }) });
    await openTab('Progress');
    expect(screen.getByText('Jan 3 – Jan 9')).toBeOnTheScreen();
  });

  it.each(['Thursday, January 7, 5 points', 'Yesterday · low energy, tired'])(
    'opens the whole day from %j',
    async (name) => {
      await pressButton(name);
      expect(screen.getByText('A long day')).toBeOnTheScreen();
      expect(getHistoryNames()).toEqual(['Evening skin', 'Morning water']);
    },
  );

  it.each([
    ['routine', 'Morning water, archived', ['Morning water']],
    ['routine', 'Hair mask, deleted routine', ['Hair mask']],
    ['category', 'Skincare', Array(3).fill('Evening skin')],
  ])('filters by %s %j', async (filterName, optionName, expectedNames) => {
    await selectFilter(filterName, optionName);
    expect(getHistoryNames()).toEqual(expectedNames);
  });

  it('says when no log matches both filters', async () => {
    await selectFilter('routine', 'Evening skin');
    await selectFilter('category', 'Hydration');
    expect(screen.getByText('No logs match')).toBeOnTheScreen();
  });

  it('rescores an old log from its own snapshot', async () => {
    await pressButton(/^Evening skin, .* 9 points$/);
    await pressControl('radio', /^Light/);
    await pressButton('Save changes');
    expect((await readStoredLogs(services)).at(-1)).toMatchObject({
      date: OLD_DATE,
      pointsEarned: 5,
    });
  });

  it('offers a retry when history cannot be listed', async () => {
    await relaunchApp(services);
    services.storage.shouldFail = ({ type }) => type === 'list';
    await openTab('Progress');
    services.storage.shouldFail = () => false;
    await pressButton('Try again');
    expect(getHistoryNames()).toHaveLength(5);
  });
});

describe('Progress with ten years of history', () => {
  const dayRecords = buildHistory([skin], TODAY, 3653);
  dayRecords.at(-1).logs.push(buildLog(mask, dayRecords.at(-1).date));
  let services;

  beforeEach(async () => {
    services = await launchApp({ routines: [skin], deletedRoutines, dayRecords });
    services.storage.operations = [];
    await openTab('Progress');
  });

  it('reads at most one week and one page to open', () => {
    expect(getStorageOperations(services, 'read').length).toBeLessThanOrEqual(7 + 14);
  });

  it('adds one page at the end of the list', async () => {
    await sendEvent(screen.getByTestId('history-list'), 'endReached');
    expect(screen.getByTestId('history-list').props.data.at(-1).log.date).toBe(dayRecords[27].date);
  });

  it('reaches the oldest log through a filter', async () => {
    await selectFilter('routine', /^Hair mask/);
    expect(screen.getByText('Sunday, January 8, 2017')).toBeOnTheScreen();
  });
});
