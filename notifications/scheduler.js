// The reminder interface, on expo-notifications. Every notification is local: no push token is ever asked for.

import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL = "reminders";
const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android shows nothing, not even its permission prompt, until there is a channel. */
async function makeChannel() {
  if (Platform.OS !== "android") return;
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(CHANNEL, { name: "Reminders", importance });
}

function statusOf({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

function triggerOf({ at, dailyAt }) {
  if (!dailyAt) return { type: DATE, date: at, channelId: CHANNEL };
  const [hour, minute] = dailyAt.split(":").map(Number);
  return { type: DAILY, hour, minute, channelId: CHANNEL };
}

export const scheduler = {
  /** "granted", "denied", "undetermined" (asking would show a prompt) or, on the web, "unsupported". */
  permission: async () => statusOf(await Notifications.getPermissionsAsync()),

  async askPermission() {
    await makeChannel();
    return statusOf(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
  },

  pendingIds: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  async schedule(reminders) {
    await makeChannel();
    for (const reminder of reminders) {
      const content = { title: reminder.title, body: reminder.body };
      await Notifications.scheduleNotificationAsync({ identifier: reminder.id, content, trigger: triggerOf(reminder) });
    }
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
};
