import { screen } from '@testing-library/react-native';
import { buildReminder, buildRoutine } from '../../dev/sampleData/routines';
import {
  advanceTime,
  emitSystemEvent,
  fillField,
  openTab,
  pressButton,
  pressButtons,
  pressControl,
  relaunchApp,
  renderApp,
  setSwitchValue,
  suspendAndResume,
} from '../utils/app';
import { createSeededServices, readStoredRoutines } from '../utils/services';

const days = [1, 5];
const routine = buildRoutine({ days, reminder: buildReminder({ days }) });

let services;
let notifier;

async function launchWithPermission(permission, data) {
  services = await createSeededServices({ routines: [routine], ...data });
  notifier = Object.assign(services.notifier, { permission });
  await renderApp(services);
}

async function chooseRoutineAction(actionName) {
  await openTab('Routines');
  await pressButtons(/^Evening skin/, actionName);
}

function buildRoutinesWithReminders(length, reminderDays) {
  return Array.from({ length }, () =>
    buildRoutine({ name: 'Other', reminder: buildReminder({ days: reminderDays }) }),
  );
}

const getScheduledWeekdays = () => notifier.requests.map((request) => request.weekday).sort();
const tapReminder = (routineId = routine.id) =>
  emitSystemEvent(() => notifier.tapNotification(routineId));

describe('scheduling', () => {
  beforeEach(() => launchWithPermission('granted'));

  it('stores the ids of the system', async () => {
    const [{ reminder }] = await readStoredRoutines(services);
    expect(reminder.osNotificationIds).toEqual(['notification-1', 'notification-2']);
  });

  it('follows the days of the routine', async () => {
    await chooseRoutineAction('Edit');
    await pressControl('checkbox', 'Wednesday');
    await pressButton('Save routine');
    expect(getScheduledWeekdays()).toEqual([1, 3, 5]);
  });

  it('stops following once its own days are changed', async () => {
    await chooseRoutineAction('Edit');
    await pressControl('checkbox', 'Remind on Monday');
    await pressControl('checkbox', 'Wednesday');
    await pressButton('Save routine');
    expect(getScheduledWeekdays()).toEqual([5]);
  });

  it('keeps its own days when the days of the routine pass through them', async () => {
    await chooseRoutineAction('Edit');
    for (const name of ['Remind on Monday', 'Monday', 'Monday'])
      await pressControl('checkbox', name);
    await pressButton('Save routine');
    expect(getScheduledWeekdays()).toEqual([5]);
  });

  it('requires a reminder day', async () => {
    await chooseRoutineAction('Edit');
    await pressControl('checkbox', 'Remind on Monday');
    await pressControl('checkbox', 'Remind on Friday');
    await pressButton('Save routine');
    expect(screen.getByText('Choose at least one day for the reminder.')).toBeOnTheScreen();
  });

  it('uses a changed name as the title', async () => {
    await chooseRoutineAction('Edit');
    await fillField('Name', 'Night care');
    await pressButton('Save routine');
    expect(notifier.requests.map((request) => request.title)).toEqual(['Night care', 'Night care']);
  });

  it('cancels on archive', async () => {
    await chooseRoutineAction('Archive');
    expect(notifier.requests).toEqual([]);
  });

  it('reschedules on unarchive', async () => {
    await chooseRoutineAction('Archive');
    await pressButtons('Archived (1)', /^Evening skin/, 'Unarchive');
    expect(getScheduledWeekdays()).toEqual(days);
  });

  it('cancels on delete', async () => {
    await chooseRoutineAction('Delete');
    await pressButton('Delete');
    expect(notifier.requests).toEqual([]);
  });

  it('rebuilds lost requests once in two launches', async () => {
    Object.assign(notifier, { requests: [], scheduleCount: 0 });
    await relaunchApp(services);
    await relaunchApp(services);
    expect(getScheduledWeekdays()).toEqual(days);
    expect(notifier.scheduleCount).toBe(2);
  });

  it('reschedules after a time zone change', async () => {
    services.clock.timeZone = 'Asia/Tokyo';
    await advanceTime(services, 5000);
    expect(notifier.requests.map((request) => request.timeZone)).toEqual([
      'Asia/Tokyo',
      'Asia/Tokyo',
    ]);
  });

  it('saves the routine and says so when scheduling fails', async () => {
    notifier.shouldFailScheduling = true;
    await chooseRoutineAction('Edit');
    await fillField('Name', 'Night care');
    await pressButton('Save routine');
    expect(screen.getByLabelText(/^Night care, .*reminder not set$/)).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('is requested at the first toggle', async () => {
    await launchWithPermission('undetermined', { routines: [buildRoutine()] });
    await chooseRoutineAction('Edit');
    expect(notifier.promptCount).toBe(0);
    await setSwitchValue('Reminder', true);
    expect(notifier.promptCount).toBe(1);
  });

  it('shows the settings hint after a refusal that allows another prompt', async () => {
    await launchWithPermission('undetermined', { routines: [buildRoutine()] });
    notifier.promptAnswer = 'undetermined';
    await chooseRoutineAction('Edit');
    await setSwitchValue('Reminder', true);
    expect(screen.getByText('Notifications off in system settings')).toBeOnTheScreen();
  });

  it('does not block saving when denied', async () => {
    await launchWithPermission('denied', { routines: [buildRoutine()] });
    await chooseRoutineAction('Edit');
    await setSwitchValue('Reminder', true);
    await pressButton('Save routine');
    expect(await readStoredRoutines(services)).toMatchObject([{ reminder: { enabled: true } }]);
  });

  it('starts the reminders when granted later', async () => {
    await launchWithPermission('denied');
    notifier.permission = 'granted';
    await suspendAndResume(services);
    expect(getScheduledWeekdays()).toEqual(days);
  });
});

describe('the limit of 64 requests', () => {
  it('fits ten routines that remind on all seven days', async () => {
    await launchWithPermission('granted', {
      routines: buildRoutinesWithReminders(10, [0, 1, 2, 3, 4, 5, 6]),
    });
    expect(notifier.getDueRequests(new Date('2027-01-10T21:00'))).toHaveLength(10);
  });

  it('is explained in the editor when it would be exceeded', async () => {
    await launchWithPermission('granted', {
      routines: [buildRoutine({ days }), ...buildRoutinesWithReminders(10, [1, 2, 3, 4, 5, 6])],
    });
    await chooseRoutineAction('Edit');
    await setSwitchValue('Reminder', true);
    await pressControl('checkbox', 'Tuesday');
    await pressControl('checkbox', 'Wednesday');
    expect(screen.queryByText('No room for this reminder yet')).not.toBeOnTheScreen();
    await pressControl('checkbox', 'Thursday');
    expect(screen.getByText('No room for this reminder yet')).toBeOnTheScreen();
  });
});

describe('tapping a reminder', () => {
  it('opens the routine', async () => {
    await launchWithPermission('granted');
    await tapReminder();
    expect(screen.getByText('Today · Skincare')).toBeOnTheScreen();
  });

  it('opens the routine from a cold start', async () => {
    services = await createSeededServices({ routines: [routine] });
    services.notifier.tapNotification(routine.id);
    await renderApp(services);
    expect(screen.getByText('Today · Skincare')).toBeOnTheScreen();
  });

  it('opens an evening routine for yesterday shortly after midnight', async () => {
    await launchWithPermission('granted', { now: '2027-01-09T00:30' });
    await tapReminder();
    expect(screen.getByText('Yesterday · Skincare')).toBeOnTheScreen();
  });

  it('keeps the draft of the screen below', async () => {
    await launchWithPermission('granted');
    await pressButton('Check in');
    await fillField('Mood note', 'Half a thought');
    await tapReminder();
    await pressButton('Back');
    expect(screen.getByLabelText('Mood note')).toHaveDisplayValue('Half a thought');
  });

  it('does not open a second form for a log that is being edited', async () => {
    await launchWithPermission('granted');
    await pressButtons('Log Evening skin as Full', 'Open log for Evening skin');
    await tapReminder();
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeOnTheScreen();
  });

  it('closes an open sheet', async () => {
    await launchWithPermission('granted');
    await pressButton('Choose a day');
    await tapReminder();
    expect(screen.getByText('Today · Skincare')).toBeOnTheScreen();
  });

  it('returns to the logged day when Home was showing another', async () => {
    await launchWithPermission('granted');
    await pressButton('Choose a day');
    await pressControl('radio', 'Yesterday');
    await tapReminder();
    await pressButton('Finish Light');
    expect(screen.getByLabelText(/^Evening skin, Light done/)).toBeOnTheScreen();
  });

  it('stays on Home for a deleted routine', async () => {
    await launchWithPermission('granted');
    await tapReminder('deleted-id');
    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });
});
