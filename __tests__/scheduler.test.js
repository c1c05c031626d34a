import * as Notifications from "expo-notifications";
import { scheduler } from "../notifications/scheduler";

jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DAILY: "daily", DATE: "date" },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

test("daily and dated reminders become the library's triggers, under their own ids", async () => {
  const content = { title: "Title", body: "Body" };
  await scheduler.schedule([
    { id: "a", dailyAt: "19:00", ...content },
    { id: "b", at: 1800000000000, ...content },
  ]);
  expect(Notifications.scheduleNotificationAsync.mock.calls.flat()).toEqual([
    { identifier: "a", content, trigger: { type: "daily", hour: 19, minute: 0, channelId: "reminders" } },
    { identifier: "b", content, trigger: { type: "date", date: 1800000000000, channelId: "reminders" } },
  ]);
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("the permission %j reads as %s", async (permission, status) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  expect(await scheduler.permission()).toBe(status);
});
