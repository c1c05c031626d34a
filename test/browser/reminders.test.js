import assert from "node:assert/strict";
import { resolve } from "node:path";
import { test } from "node:test";
import { buildWeb } from "../../scripts/web-build.js";
import { siteForTests } from "../support/browserTests.js";
import { eventually } from "../support/eventually.js";

const webDir = resolve(".cache/web-with-recorder");
const standIns = ["metro.config.cjs", "schedulerInPage.js", "recordingScheduler.js"].map(
  (file) => `test/support/${file}`,
);
buildWeb({ dir: webDir, env: { EXPO_OVERRIDE_METRO_CONFIG: resolve(standIns[0]) }, extraSources: standIns });
const site = await siteForTests({ webDir });

async function heldOn(phone) {
  const held = await phone.page.evaluate(() => [...globalThis.reminderRecorder.held.values()]);
  return held.map(({ dailyAt, at }) => dailyAt ?? new Date(at).toISOString().slice(0, 16)).sort();
}

const holds = (phone, times) => eventually(async () => assert.deepEqual(await heldOn(phone), times));

async function choose(phone, frequency, quietHours = {}) {
  await phone.tap("Edit reminders");
  await phone.control("radio", new RegExp(`^${frequency}`)).click();
  await phone.fill(quietHours);
  await phone.tap("Save");
}

test("check 7: Evening schedules exactly one reminder at 19:00, and marking today done cancels today's", async () => {
  const phone = await site.phoneOf(await site.member());
  await choose(phone, "Evening");
  await holds(phone, ["19:00"]);
  await phone.logFirstIdea();
  await eventually(async () => assert.equal((await heldOn(phone)).length, 64));
  assert.equal((await heldOn(phone))[0], "2027-03-11T19:00");
  await phone.tap(/^Undo:/);
  await holds(phone, ["19:00"]);
});

test("Home's toggle turns reminders off and back to what they were, and sign-out cancels them", async () => {
  const phone = await site.phoneOf(await site.member());
  await choose(phone, "3 times a day", { From: " 5 PM", Until: "9.30" });
  await holds(phone, ["13:00"]);
  await phone.control("switch", /^Reminders/).click();
  await holds(phone, []);
  await phone.control("switch", /^Reminders/).press(" ");
  await holds(phone, ["13:00"]);
  await phone.tab("Settings");
  await phone.tap("Sign out");
  await holds(phone, []);
});

test("a bad time gets a message and stays, and quiet hours that silence everything say so", async () => {
  const phone = await site.phoneOf(await site.member());
  await choose(phone, "Evening", { From: "25:00" });
  await phone.sees("Enter a time, like 22:00.");
  assert.equal(await phone.field("From").inputValue(), "25:00");
  await phone.fill({ From: "18:00" });
  await phone.sees("These quiet hours would silence every reminder.");
  await phone.tap("Save");
  await phone.sees("Evening, but silenced by quiet hours");
});

test("a denied permission shows the banner that links to system settings", async () => {
  const phone = await site.phoneOf(await site.member());
  await phone.page.evaluate(() => (globalThis.reminderRecorder.status = "denied"));
  await choose(phone, "Morning");
  await phone.sees("Morning, but blocked on this phone");
  await phone.tap("Edit reminders");
  await phone.button("Open settings").waitFor();
  assert.deepEqual(await heldOn(phone), []);
});

test("a reminder that came due is listed, and reading it reaches another device", async () => {
  const member = await site.member({ settings: { frequency: "afternoon" } });
  const phone = await site.phoneOf(member);
  await site.advanceTo(Date.parse("2027-03-10T13:00:05Z"));
  const second = await site.phoneOf(member);
  await second.button("Notifications, 1 unread").waitFor();
  await phone.tap("Notifications, 1 unread");
  await phone.tap(/^A moment for kindness/);
  await phone.button("Notifications").waitFor();
  await phone.synced();
  await second.page.reload();
  await second.button("Notifications").waitFor();
});
