import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
const REMINDER_BODY = 'A moment for you, whenever it suits. Any version counts.';

function toPermissionStatus({ granted, status, canAskAgain }) {
  // On Android 13, `granted` stays true while the app's notifications are disabled.
  if (granted) return status === 'denied' ? 'denied' : 'granted';
  // Android can report status "denied" before the first prompt, so canAskAgain decides.
  return canAskAgain ? 'undetermined' : 'denied';
}

function createContent(title, requestJson) {
  return { title, body: REMINDER_BODY, sound: true, data: { request: requestJson } };
}

function createTrigger(weekday, hour, minute) {
  const time = { hour, minute, channelId: CHANNEL_ID };
  if (weekday === null) return { type: 'daily', ...time };
  // expo-notifications numbers weekdays 1-7; Reminder.days uses 0-6.
  return { type: 'weekly', weekday: weekday + 1, ...time };
}

// Android can report the extras of a launch intent as a response, which has no `request` data.
function parseRequest({ identifier, content }) {
  return { ...JSON.parse(content.data?.request ?? '{}'), id: identifier, title: content.title };
}

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Routine reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createNotifier(clock) {
  // Without a handler, a notification that arrives in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    maxRequestCount: Platform.OS === 'ios' ? 64 : 500,

    async getPermissionStatus() {
      return toPermissionStatus(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      // Android 13 shows the prompt only after a channel exists.
      await createChannel();
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },

    /** Returns the request id. A null `weekday` repeats daily. */
    async schedule(routineId, weekday, hour, minute, title) {
      await createChannel();
      // Each platform reports triggers in its own shape; `data` reads back the same on both.
      const request = { routineId, weekday, hour, minute, timeZone: clock.getLocalTime().timeZone };
      return Notifications.scheduleNotificationAsync({
        content: createContent(title, JSON.stringify(request)),
        trigger: createTrigger(weekday, hour, minute),
      });
    },

    /**
     * Android drops alarms on a force stop while their requests stay listed. Scheduling a request
     * under its own id sets the alarm again and changes nothing else.
     */
    async rearmRequests() {
      if (Platform.OS !== 'android') return;
      const currentHour = clock.getLocalTime().hour;
      for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
        const { id, weekday, hour, minute, title } = parseRequest(request);
        // An inexact alarm of this hour or the last may be about to fire; re-arming would skip it.
        if ((currentHour - hour + 24) % 24 <= 1) continue;
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: createContent(title, request.content.data.request),
          trigger: createTrigger(weekday, hour, minute),
        });
      }
    },

    async cancel(ids) {
      await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
    },

    /** Removes pending requests and delivered notifications. */
    async clearNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async listScheduledRequests() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(parseRequest);
    },

    /** Calls `listener(routineId)` for each tap, including one that launched the app. */
    addResponseListener(listener) {
      function handleResponse(response) {
        Notifications.clearLastNotificationResponse();
        const { routineId } = parseRequest(response.notification.request);
        if (routineId) listener(routineId);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return subscription;
    },
  };
}
