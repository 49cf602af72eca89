import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

// Also the `defaultChannel` in app.config.js.
const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// Android 13 reports `denied` before the first prompt, so `status` cannot tell the two apart.
function convertPermission({ status, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function scheduleReminders({ times, channelName, title, body }) {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  for (const date of times) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }
}

/** Returns the Push adapter. A permission is granted, denied or undetermined. */
export function createPush() {
  const scheduleMutex = new Mutex();
  // Without a handler, the system discards a notification that arrives while the app is open.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
    openSettings: () => Linking.openSettings(),

    /** Resolves to null in a build without a push service, where the request always rejects. */
    getToken: () =>
      Notifications.getDevicePushTokenAsync().then(
        ({ data }) => data,
        () => null,
      ),

    /** Calls `listener({title, body})` while the app is open. Returns the unsubscribe function. */
    onMessage(listener) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
        listener({ title: request.content.title, body: request.content.body }),
      );
      return () => subscription.remove();
    },

    /** Calls `listener` once per tap, an earlier one included. Returns the unsubscribe function. */
    onTap(listener) {
      function consumeResponse() {
        Notifications.clearLastNotificationResponse();
        listener();
      }
      if (Notifications.getLastNotificationResponse()) consumeResponse();
      const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
      return () => subscription.remove();
    },

    /** Replaces the local notifications with `{times, channelName, title, body}`. */
    replaceReminders: (reminders) =>
      scheduleMutex.runExclusive(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
        if (reminders.times.length > 0) await scheduleReminders(reminders);
      }),
  };
}
