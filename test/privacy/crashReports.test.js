import assert from "node:assert/strict";
import { after, afterEach, test } from "node:test";
import { eventually } from "../support/eventually.js";
import { PHONE, startSite } from "../support/site.js";
import { standIn } from "../support/standIn.js";

const MARKER = "m4rk3r";

const sentry = await standIn();
const site = await startSite({ env: { SENTRY_DSN: sentry.dsn } });
after(() => site.close());
afterEach(async () => {
  // A page can still send a report until it is closed.
  await site.reset();
  sentry.received.splice(0);
});

/** `prepare(context)` runs before the app opens. `loads` counts the fetches of Sentry's code. */
async function watchedPhone(prepare) {
  const loads = [];
  const context = await site.browser.newContext(PHONE);
  context.on("request", (request) => /sentry-\w+\.js$/.test(request.url()) && loads.push(request.url()));
  await prepare?.(context);
  return { phone: await site.adopt(context), loads };
}

async function signInWithReports(phone) {
  const member = await site.member({ email: `${MARKER}${Math.random()}@example.com` });
  await phone.signIn(member.email);
  await phone.page.waitForFunction(() => globalThis.onerror?.__SENTRY_INSTRUMENTED__);
  return member;
}

/** An uncaught error and two rejections, with markers in the message, the name, a false frame and a value. */
const throwMarkers = (phone) =>
  phone.page.evaluate((marker) => {
    console.log(marker);
    const error = new TypeError(`Note ${marker}\n    at ${marker} (${location.origin}/${marker}.js:1:1)`);
    reportError(error);
    Promise.reject(Object.assign(new Error(marker), { name: marker, cause: error }));
    Promise.reject({ [marker]: marker });
  }, MARKER);

/** Each request is an envelope of three lines: its header, its one item's header, and the item. */
const envelopes = () => sentry.received.map(({ body }) => body.split("\n").map((line) => JSON.parse(line)));

const reportsArrive = (count) => eventually(() => assert.equal(sentry.received.length, count));

const leaked = (strings) => strings.filter((text) => JSON.stringify(sentry.received).includes(text));

/** A last request of the test's own shows that whatever the errors set off has had time to arrive. */
async function sentBeforeSignIn(phone) {
  await phone.sees("One kind act a day.");
  await throwMarkers(phone);
  await phone.page.waitForTimeout(500);
  await phone.page.evaluate((url) => fetch(url).then(() => {}), `${sentry.origin}/last`);
  return sentry.received.splice(0).flatMap(({ url }) => (url === "/last" ? [] : url));
}

test("privacy 5: errors reach Sentry with none of their markers, and only while a member is signed in", async () => {
  const { phone, loads } = await watchedPhone();
  assert.deepEqual([await sentBeforeSignIn(phone), loads], [[], []]);

  const member = await signInWithReports(phone);
  const { token } = JSON.parse(await phone.page.evaluate(() => localStorage.session));
  await throwMarkers(phone);
  await reportsArrive(3);

  await phone.settings("Sign out");
  await phone.sees("One kind act a day.");
  await throwMarkers(phone);
  // Reports keep their order, so the next member's show that none was sent in between.
  await signInWithReports(phone);
  await eventually(async () => {
    await phone.page.evaluate(() => reportError(new RangeError("The last")));
    assert.ok(sentry.received.length > 3);
  });
  const types = envelopes().map(([, , event]) => event.exception.values[0].type);
  assert.deepEqual(types.slice(0, 4), ["TypeError", "Error", "Error", "RangeError"]);

  assert.deepEqual(leaked([MARKER, member.memberId, token]), []);
  for (const [, item, { sdk, ...event }] of envelopes()) {
    assert.equal(item.type, "event");
    assert.equal(sdk.settings.infer_ip, "never");
    assert.equal(Object.keys(event).sort().join(" "), "event_id exception level platform release tags timestamp");
  }
});

test("privacy 5: a screen that crashes is reported by its place in the code, and can be tried again", async () => {
  const { phone } = await watchedPhone();
  await signInWithReports(phone);
  const mend = await phone.page.evaluateHandle((marker) => {
    const strings = Object.getPrototypeOf("");
    const { normalize } = strings;
    strings.normalize = () => {
      throw new TypeError(marker);
    };
    return () => void (strings.normalize = normalize);
  }, MARKER);
  await phone.tab("Browse");
  await phone.sees("Something went wrong");
  await reportsArrive(1);

  const { frames } = envelopes()[0][2].exception.values[0].stacktrace;
  assert.ok(frames.length > 0);
  for (const frame of frames) assert.match(Object.values(frame).join(" "), /^app:\/\/\/[\w-]+\.js \d+ \d+$/);
  assert.deepEqual(leaked([MARKER]), []);

  await mend.evaluate((restore) => restore());
  await phone.tap("Try again");
  await phone.tab("Browse");
  await phone.id("act-row").waitFor();
});

test("privacy 5: when Sentry is unreachable, the report is dropped and the app carries on", async () => {
  const attempts = [];
  const { phone } = await watchedPhone((context) =>
    context.route(`${sentry.origin}/**`, (route) => attempts.push(route.abort())),
  );
  await signInWithReports(phone);
  await phone.page.evaluate(() => reportError(new Error("Thrown on purpose")));
  await eventually(() => assert.equal(attempts.length, 1));
  await phone.logFirstIdea();
  await phone.sees("Done · Synced");
  assert.equal(attempts.length, 1);
  assert.deepEqual(
    site.faults.filter((fault) => !fault.includes("Thrown on purpose")),
    [],
  );
});

test("privacy 5: a build planted without the list of allowed fields fails the check", async () => {
  const { phone } = await watchedPhone((context) =>
    context.route(/sentry-\w+\.js$/, async (route) => {
      const code = await (await route.fetch()).text();
      await route.fulfill({ contentType: "text/javascript", body: code.replace(/beforeSend(?=:\w+=>)/, "unused") });
    }),
  );
  await signInWithReports(phone);
  await throwMarkers(phone);
  await reportsArrive(3);
  assert.deepEqual(leaked([MARKER]), [MARKER]);
});

test("privacy 5: a planted report before sign-in fails the check", async () => {
  const planted = `addEventListener("error", () => navigator.sendBeacon("${sentry.origin}/early"))`;
  const { phone } = await watchedPhone((context) => context.addInitScript(planted));
  assert.deepEqual(await sentBeforeSignIn(phone), ["/early"]);
});

test("privacy 5: with no DSN, Sentry's code is never fetched", async (t) => {
  const plain = await startSite();
  t.after(() => plain.close());
  const phone = await plain.phoneOf(await plain.member());
  await phone.logFirstIdea();
  await phone.sees("Done · Synced");
  assert.equal(await phone.page.evaluate(() => typeof globalThis.__SENTRY__), "undefined");
});
