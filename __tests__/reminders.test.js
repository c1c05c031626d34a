import permissions from "expo-notifications/build/NotificationPermissionsModule";
import system from "expo-notifications/build/NotificationScheduler";
import { waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { systemClock } from "../utils/clock";
import { DAY_MS, HOUR_MS } from "../utils/dates";
import { openAndJoin, sees, signOut, tap } from "./support/phone";

const midnight = Date.now() - (Date.now() % DAY_MS);
jest.spyOn(systemClock, "now").mockReturnValue(midnight + 12 * HOUR_MS);

const triggers = () => [...system.held.values()].map(({ trigger }) => trigger);

const holdsDaily = () =>
  waitFor(() => expect(triggers()).toEqual([{ type: "daily", hour: 19, minute: 0, channelId: "reminders" }]));

beforeEach(openAndJoin);

test("check 7: expo-notifications holds one daily trigger for Evening, and dated ones once today is done", async () => {
  await holdsDaily();
  await tap(/^Mark done:/);
  await waitFor(() => expect(triggers()).toHaveLength(64));
  expect(triggers()[0]).toEqual({ type: "date", timestamp: midnight + DAY_MS + 19 * HOUR_MS, channelId: "reminders" });
  await tap(/^Undo:/);
  await holdsDaily();
  await signOut();
  await waitFor(() => expect(triggers()).toEqual([]));
});

test("a permission that was denied for good gets the banner, which opens the system's settings", async () => {
  permissions.permission = { granted: false, canAskAgain: false };
  await tap(/^Mark done:/);
  await sees("Evening, but blocked on this phone");
  await tap("Edit reminders");
  await tap("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();
});
