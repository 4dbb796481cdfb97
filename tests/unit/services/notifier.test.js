import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createFakeClock } from '../../../dev/fakes/system';
import { createNotifier } from '../../../src/services/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(async () => 'os-id'),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

let notifier;

beforeEach(() => {
  notifier = createNotifier(createFakeClock(new Date('2027-01-08T09:00')));
});

/** Schedules a request and returns it as the system reports it. */
async function scheduleSundayRequest() {
  const identifier = await notifier.schedule('routine-id', 0, 21, 5, 'Evening skin');
  return { identifier, ...Notifications.scheduleNotificationAsync.mock.lastCall[0] };
}

describe('schedule', () => {
  it('passes a weekly trigger in which Sunday is 1', async () => {
    const { trigger } = await scheduleSundayRequest();
    expect(trigger).toEqual({
      type: 'weekly',
      weekday: 1,
      hour: 21,
      minute: 5,
      channelId: 'reminders',
    });
  });

  it('passes a daily trigger for a null weekday', async () => {
    await notifier.schedule('routine-id', null, 7, 30, 'Morning water');
    const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(trigger).toEqual({ type: 'daily', hour: 7, minute: 30, channelId: 'reminders' });
  });

  it('passes the routine name and a neutral body', async () => {
    expect((await scheduleSundayRequest()).content).toEqual({
      title: 'Evening skin',
      body: 'A moment for you, whenever it suits. Any version counts.',
      sound: true,
      data: { request: expect.any(String) },
    });
  });
});

describe('pending requests', () => {
  it('lists a request with the values that it was scheduled with', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      await scheduleSundayRequest(),
    ]);
    expect(await notifier.listScheduledRequests()).toEqual([
      {
        id: 'os-id',
        routineId: 'routine-id',
        weekday: 0,
        hour: 21,
        minute: 5,
        title: 'Evening skin',
        timeZone: 'Europe/London',
      },
    ]);
  });

  it('re-arms a request unchanged under its own id, on Android only', async () => {
    const request = await scheduleSundayRequest();
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
    await notifier.rearmRequests();
    expect(Notifications.scheduleNotificationAsync.mock.calls.slice(1)).toEqual(
      Platform.select({ android: [[request]], ios: [] }),
    );
  });

  it('does not re-arm a request whose late delivery may be pending', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      await scheduleSundayRequest(),
    ]);
    await createNotifier(createFakeClock(new Date('2027-01-10T22:00'))).rearmRequests();
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('cancels each id', async () => {
    await notifier.cancel(['a', 'b']);
    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['a'], ['b']]);
  });
});

describe('permission', () => {
  it.each([
    [{ granted: true, status: 'granted' }, 'granted'],
    [{ granted: true, status: 'denied', canAskAgain: true }, 'denied'],
    [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
    [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
  ])('maps %j to %s', async (response, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    expect(await notifier.getPermissionStatus()).toBe(expectedStatus);
  });

  it('creates the channel before the prompt, on Android only', async () => {
    let channelCalls;
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelCalls = [...Notifications.setNotificationChannelAsync.mock.calls];
      return { granted: true };
    });
    await notifier.requestPermission();
    expect(channelCalls).toEqual(
      Platform.select({
        ios: [],
        android: [['reminders', { name: 'Routine reminders', importance: 5 }]],
      }),
    );
  });
});

describe('delivery', () => {
  it('shows a notification that arrives in the foreground', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  it('consumes the tap that launched the app', async () => {
    const listener = jest.fn();
    const request = await scheduleSundayRequest();
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
    notifier.addResponseListener(listener);
    expect(listener.mock.calls).toEqual([['routine-id']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports each tap on a repeating request', async () => {
    const listener = jest.fn();
    const response = { notification: { request: await scheduleSundayRequest() } };
    notifier.addResponseListener(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse(response);
    emitResponse(response);
    expect(listener).toHaveBeenCalledTimes(2);
  });
});
