import assert from "node:assert/strict";
import { test } from "node:test";
import { setCurator } from "../../server/operator/accounts.js";
import { axeFindings, layoutFindings } from "../support/audit.js";
import { siteForTests } from "../support/browserTests.js";
import { PASSWORD } from "../support/server.js";

const site = await siteForTests();

async function consoleOf(member, options) {
  const desk = await site.phone({ path: "/admin", ...options });
  await desk.fill({ Email: member.email, Password: PASSWORD });
  await desk.tap("Sign in");
  return desk;
}

async function curatorConsole(options) {
  const curator = await site.member();
  await setCurator(site, curator.email, true);
  return consoleOf(curator, options);
}

const open = (desk, section) => desk.control("link", section).click();

async function sync(phone) {
  await phone.tab("Home");
  await phone.tap(/^Sync:/);
  await Promise.all([phone.page.waitForResponse("**/api/sync"), phone.tap("Sync now")]);
  await phone.tap("Back");
}

test("a member who is not a curator is turned away", async () => {
  const desk = await consoleOf(await site.member());
  await desk.sees("This account is not a curator.");
});

test("an added act reaches the app as plain text, and once retired is still taken from a phone that was offline", async () => {
  const title = "Lend <b>a ladder</b>";
  const member = await site.member();
  const [desk, phone] = [await curatorConsole(), await site.phoneOf(member)];
  await desk.tap("Add act");
  await desk.fill({ Title: title });
  await desk.tap("Save act");
  await desk.sees("Fill this in.");
  assert.equal(await desk.field("Title").inputValue(), title);
  await desk.fill({ Description: "Hold it steady, too." });
  await desk.field("Category").selectOption("Community");
  await desk.tap("Save act");
  await desk.sees(/^Saved\./);

  await sync(phone);
  await phone.tab("Browse");
  await phone.fill({ "Search acts": "lend ladder steady" });
  await phone.text(title).click();
  await phone.offline();

  await desk.tap(`Edit ${title}`);
  await desk.control("checkbox", "Retired").check();
  await desk.tap("Save act");
  await desk.page.locator("li", { hasText: title }).getByText("Retired").waitFor();

  await phone.tap("Mark done");
  await phone.offline(false);
  await phone.sees("Done · Synced");
  await phone.tap("Back");
  await phone.sees("No acts match");
  await phone.tab("Streak");
  await phone.id("day-2027-03-10").click();
  await phone.page.getByRole("dialog").getByText(title).first().waitFor();
});

test("a quote scheduled for today is on Home after the next sync", async () => {
  const [desk, phone] = [await curatorConsole(), await site.phoneOf(await site.member())];
  await open(desk, "Quotes");
  await desk.tap("Add quote");
  await desk.fill({ "Quote text": "A test of kindness.", Attribution: "Anonymous", Source: "None" });
  await desk.fill({ "Show on": "2027-03-10" });
  await desk.tap("Save quote");
  await desk.sees(/^Saved\./);
  await sync(phone);
  await phone.sees("“A test of kindness.”");
});

test("a month's charities reach members, and the split counts a member with no choice evenly", async () => {
  const desk = await curatorConsole();
  await open(desk, "Charities");
  await desk.fill({ "Charities, one a line": "Soup kitchen\n\n  Night shelter " });
  await desk.tap("Save list");
  await desk.sees(/^Saved\./);

  await site.member({ settings: { adsOptIn: true } });
  const phone = await site.phoneOf(await site.member({ settings: { adsOptIn: true } }));
  await phone.settings("Ads for Charity");
  await phone.control("checkbox", /^Soup kitchen/).click();
  await phone.page.getByRole("checkbox", { checked: true }).waitFor();

  await desk.page.reload();
  await desk.sees(/^2 members had/);
  const rows = await desk.control("table", "Split").locator("tbody tr").allTextContents();
  assert.deepEqual(rows.sort(), ["Night shelter25%", "Soup kitchen75%"]);
  assert.doesNotMatch(await desk.page.content(), /@example\.com/);
});

for (const colorScheme of ["light", "dark"]) {
  test(`axe-core finds nothing serious in the console, and nothing clips at 320 px: ${colorScheme}`, async () => {
    const desk = await curatorConsole({ colorScheme, viewport: { width: 320, height: 640 } });
    async function look(landmark) {
      await desk.sees(landmark);
      assert.deepEqual([...(await axeFindings(desk.page)), ...(await layoutFindings(desk.page))], []);
    }
    for (const noun of ["act", "quote"]) {
      await open(desk, new RegExp(`^${noun}s$`, "i"));
      await desk.fill({ [`Search ${noun}s`]: "kind" });
      await look(new RegExp(`^\\d+ ${noun}s$`));
      await desk.tap(`Add ${noun}`);
      await desk.tap(`Save ${noun}`);
      await look("Fill this in.");
      await desk.tap("Cancel");
    }
    await open(desk, "Charities");
    await look("Split");
    await desk.tap("Sign out");
    await look(/^Use a Kindling account/);
  });
}
