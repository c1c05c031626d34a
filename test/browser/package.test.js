import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, symlinkSync } from "node:fs";
import { dirname, join, resolve } from "node:path";
import { test } from "node:test";
import { launchChromium } from "../support/chromium.js";
import { scratchDir } from "../support/databases.js";
import { serverProcess } from "../support/processes.js";
import { PHONE, asPhone } from "../support/site.js";

/** Unpacks `npm pack` in an empty folder, beside links to its declared dependencies and nothing else. Gives its bin. */
function installIn(folder) {
  const [{ name, filename }] = JSON.parse(execFileSync("npm", ["pack", "--json", "--pack-destination", folder]));
  const home = join(folder, "node_modules", name);
  mkdirSync(home, { recursive: true });
  execFileSync("tar", ["-xzf", join(folder, filename), "-C", home, "--strip-components=1"]);
  const { bin, dependencies } = JSON.parse(readFileSync(join(home, "package.json"), "utf8"));
  for (const dependency of Object.keys(dependencies)) {
    const link = join(folder, "node_modules", dependency);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(resolve("node_modules", dependency), link);
  }
  return join(home, bin[name]);
}

test("the packed release serves the app, API and console, and keeps its data outside node_modules", async (t) => {
  const folder = scratchDir();
  const server = await serverProcess({}, undefined, { script: installIn(folder), cwd: folder });
  const browser = await launchChromium();
  t.after(() => Promise.all([browser.close(), server.stop()]));

  const phone = asPhone(await browser.newPage(PHONE));
  await phone.page.goto(server.url);
  await phone.signUp();
  await phone.logFirstIdea();
  await phone.sees("Done · Synced");
  await phone.installed();
  await phone.page.goto(`${server.url}/admin`);
  await phone.sees("Curator");
  assert.ok(existsSync(join(folder, "kindness-data", "kindness.sqlite")));
});
