import { screen } from '@testing-library/react-native';
import { buildCheckIn, buildLog, buildPhoto } from '../../dev/sampleData/history';
import { buildRoutine } from '../../dev/sampleData/routines';
import {
  doublePressButton,
  fillField,
  launchApp,
  pressButton,
  pressButtons,
  pressControl,
} from '../utils/app';
import { buildDayRecord, getStorageOperations, readStoredLogs, TODAY } from '../utils/services';

const routine = buildRoutine();
const checkIn = buildCheckIn(TODAY, { energy: 2 });

let services;

async function openRoutine(logs = []) {
  services = await launchApp({
    routines: [routine],
    dayRecords: [buildDayRecord(TODAY, { checkIn, logs })],
  });
  await pressButton(/^Evening skin/);
}

describe('Run Routine', () => {
  beforeEach(() => openRoutine());

  it('opens on the suggestion', () => {
    expect(
      screen.getByRole('radio', { name: 'Light, 2 steps, 2 points, suggested' }),
    ).toBeChecked();
  });

  it('gives the reason for the suggestion', () => {
    expect(screen.getByText('Light is suggested because your energy is low.')).toBeOnTheScreen();
  });

  it('folds away the steps that are not in Light', async () => {
    expect(screen.queryByText('Serum')).not.toBeOnTheScreen();
    await pressButton('3 more steps can wait');
    expect(screen.getByText('Serum')).toBeOnTheScreen();
  });

  it('replaces the checklist with the Rest view', async () => {
    await pressControl('radio', /^Rest/);
    expect(screen.getByText('Rest is part of it')).toBeOnTheScreen();
    expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
  });

  it('keeps the input when the version is switched', async () => {
    await pressControl('checkbox', 'Moisturize');
    await fillField('Note', 'Dry skin');
    await pressControl('radio', /^Rest/);
    await pressControl('radio', /^Full/);
    expect(screen.getByRole('checkbox', { name: 'Moisturize' })).toBeChecked();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dry skin');
  });

  it('earns all points with one step checked', async () => {
    await pressControl('checkbox', 'Moisturize');
    await pressButton('Complete Full');
    expect(await readStoredLogs(services)).toMatchObject([
      { stepsDone: [routine.steps[3].id], pointsEarned: 4 },
    ]);
  });

  it('names the points on Home', async () => {
    await pressButton(/^Finish Light/);
    expect(screen.getByRole('alert')).toHaveTextContent('Light is enough · +2 points');
  });

  it('treats a double tap as one', async () => {
    await doublePressButton(/^Finish Light/);
    expect(getStorageOperations(services, 'write')).toHaveLength(1);
  });

  it('blocks a note of 1001 characters', async () => {
    await fillField('Note', 'a'.repeat(1001));
    await pressButton(/^Finish Light/);
    expect(await readStoredLogs(services)).toEqual([]);
  });
});

describe('changing a Light log to Full', () => {
  async function changeToFull(log) {
    await openRoutine([log]);
    await pressButtons('Complete Full', 'Save as Full');
    return (await readStoredLogs(services))[0];
  }

  it('records every step when all Light steps were done', async () => {
    const log = await changeToFull(buildLog(routine, TODAY, { version: 'light' }));
    expect(log.stepsDone).toHaveLength(5);
  });

  it('keeps a partly checked list', async () => {
    const checkedStepIds = [routine.steps[1].id];
    const log = await changeToFull(buildLog(routine, TODAY, { version: 'light', checkedStepIds }));
    expect(log.stepsDone).toEqual(checkedStepIds);
  });

  it('scores from the snapshot of the log when the routine has changed', async () => {
    const log = await changeToFull(
      buildLog({ ...routine, points: 9 }, TODAY, { version: 'light' }),
    );
    expect(log.pointsEarned).toBe(9);
  });
});

describe('logging again', () => {
  const log = buildLog(routine, TODAY, { note: 'Dry skin', photos: [buildPhoto(TODAY)] });

  beforeEach(() => openRoutine([log]));

  it('opens on the logged version', () => {
    expect(screen.getByRole('radio', { name: /^Full/ })).toBeChecked();
  });

  it('changes only the version after confirmation', async () => {
    await pressButtons('Skip and rest', 'Save as Rest');
    expect(await readStoredLogs(services)).toEqual([
      { ...log, version: 'skipped', pointsEarned: 1, stepsDone: [] },
    ]);
  });

  it('changes nothing when the confirmation is cancelled', async () => {
    await pressButtons('Skip and rest', 'Cancel');
    expect(await readStoredLogs(services)).toEqual([log]);
  });
});
