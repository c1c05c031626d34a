import assert from "node:assert/strict";
import { after, test } from "node:test";
import { eventually } from "../support/eventually.js";
import { busyMember, visitEveryScreen } from "../support/screens.js";
import { PHONE, startSite } from "../support/site.js";
import { standIn } from "../support/standIn.js";

const site = await startSite();
after(() => site.close());

/** A phone, and every origin that its pages and workers asked for, even where the content policy stopped them. */
async function watchedPhone({ planted, ...options } = {}) {
  const origins = new Set();
  const note = (url) => origins.add(URL.parse(url)?.origin ?? url);
  const context = await site.browser.newContext({ ...PHONE, ...options });
  context.on("request", (request) => note(request.url()));
  context.on("page", (page) => page.on("websocket", (socket) => note(socket.url())));
  await context.exposeFunction("noteBlocked", note);
  await context.addInitScript(() =>
    addEventListener("securitypolicyviolation", ({ blockedURI }) => globalThis.noteBlocked(blockedURI)),
  );
  if (planted) await context.addInitScript(planted);
  return { phone: await site.adopt(context), origins };
}

test("privacy 1: a full journey contacts the app's own origin and nothing else", async () => {
  const { phone, origins } = await watchedPhone();
  await visitEveryScreen(phone, await busyMember(site), () => {});
  await Promise.all([phone.page.waitForEvent("download"), phone.settings("Download my data")]);
  await phone.page.reload();
  await phone.settings("Delete my data");
  await phone.fill({ "Type DELETE to confirm": "DELETE" });
  await phone.tap("Delete everything");
  await phone.sees(/^Your account and all its data were deleted/);
  await phone.page.goto(`${site.url}/admin`);
  await phone.sees("Sign in");

  assert.deepEqual([...origins], [site.url]);
  assert.deepEqual(await site.reset(), []);
});

for (const bypassCSP of [false, true]) {
  test(`privacy 1: a planted beacon fails the check, ${bypassCSP ? "with no content policy" : "and is blocked"}`, async () => {
    const tracker = await standIn();
    const planted = `addEventListener("click", () => navigator.sendBeacon("${tracker.origin}/tap"), true)`;
    const { phone, origins } = await watchedPhone({ planted, bypassCSP });
    await phone.tap("Create account");
    await eventually(() => assert.deepEqual([...origins], [site.url, tracker.origin]));
    await eventually(() => assert.equal(tracker.received.length, bypassCSP ? 1 : 0));
    await site.reset();
  });
}

test("privacy: every page has a content policy that names no other site and allows no inline code", async () => {
  for (const path of ["/", "/streak", "/admin/"]) {
    const { headers } = await fetch(site.url + path);
    const policy = headers.get("content-security-policy");
    const sources = new Set(policy.split(";").flatMap((directive) => directive.split(" ").slice(1)));
    assert.match(policy, /^default-src 'none';/);
    assert.deepEqual(
      [...sources].filter((source) => !source.startsWith("'sha256-")),
      ["'none'", "'self'", "'wasm-unsafe-eval'"],
    );
    assert.equal(headers.get("referrer-policy"), "no-referrer");
    assert.equal(headers.get("set-cookie"), null);
  }
});
