import assert from "node:assert/strict";
import { test } from "node:test";
import { readFileSync } from "node:fs";

/** Analytics, attribution, session replay and advertising vendors, as whole words of a package's name. */
const VENDORS = [
  "adjust admob adsense amplitude analytics applovin appcenter appmetrica appsflyer aptabase branch braze chartboost",
  "clarity clevertap countly datadog facebook fbads fbsdk fingerprintjs firebase flurry fullstory ga ga4 gtag gtm heap",
  "hotjar inmobi intercom ironsource kochava logrocket matomo mixpanel moengage mparticle newrelic onesignal pendo",
  "plausible posthog rudderstack segment singular smartlook snowplow statsig taboola tenjin umami uxcam vexo vungle",
  "ads advertising idfa tracking-transparency insights",
].flatMap((line) => line.split(" "));

const TRACKER = new RegExp(`(^|[@/._-])(${VENDORS.join("|")})($|[/._-])`, "i");

const readLockfile = () => JSON.parse(readFileSync(new URL("../../package-lock.json", import.meta.url), "utf8"));

/** A package installed under an alias has its real name in `name`. */
const trackersIn = ({ packages }) =>
  Object.entries(packages)
    .map(([path, { name }]) => name ?? path.split("node_modules/").at(-1))
    .filter((name) => TRACKER.test(name));

test("privacy 6: the lockfile holds no known analytics or advertising package", () => {
  const lockfile = readLockfile();
  assert.ok(Object.hasOwn(lockfile.packages, "node_modules/expo"));
  assert.deepEqual(trackersIn(lockfile), []);
});

test("privacy 6: a planted package fails the check, whether direct, nested or under an alias", () => {
  const lockfile = readLockfile();
  Object.assign(lockfile.packages, {
    "node_modules/react-native-google-mobile-ads": {},
    "node_modules/expo/node_modules/@segment/analytics-react-native": {},
    "node_modules/harmless": { name: "posthog-js" },
  });
  assert.deepEqual(trackersIn(lockfile), [
    "react-native-google-mobile-ads",
    "@segment/analytics-react-native",
    "posthog-js",
  ]);
});
