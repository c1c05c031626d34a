import assert from "node:assert/strict";
import { test } from "node:test";
import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import fc from "fast-check";
import { startSession } from "../../server/accounts/sessions.js";
import { setCurator } from "../../server/operator/accounts.js";
import { scratchDir } from "../support/databases.js";
import { fillAccount } from "../support/fullAccount.js";
import { caseFor, pathOf, routeCases } from "../support/routeCases.js";
import { serverFor } from "../support/server.js";

const SEED = Number(process.env.FUZZ_SEED ?? 1);
/** Odd values tried for each value in a request. */
const ROUNDS = Number(process.env.FUZZ_ROUNDS ?? 6);
const DEPTH = 10_000;

// JSON as text, since some of it has no JavaScript value that would stringify to it.
const ODD_JSON = [
  ...["null", "true", "0", "-1", "1.5", "1e999", "-1e999", "9007199254740993", "2147483648", "220000000000000"],
  ...[
    "[]",
    "{}",
    "[null]",
    '{"toString":1}',
    '{"length":1e9}',
    '{"__proto__":{"a":1}}',
    '"__proto__"',
    '"constructor"',
  ],
  ...['""', '" "', '"\\u0000"', '"a\\u0000@b.co"', '"\\ud800"', '"password\\udfff\\u0000"', `"' or 1=1; --"`],
  ...['"0000-00-00"', '"1000-01-01"', '"8999-12-31"', '"2027-02-30"', '"2027-13"', '"Etc/GMT-14"', '"+05:30"'],
  ...[`"${"x".repeat(5000)}"`, `"${"\ufdfa".repeat(2000)}"`],
  ...["[".repeat(DEPTH) + "]".repeat(DEPTH), '{"a":'.repeat(DEPTH) + "1" + "}".repeat(DEPTH)],
];
const ODD_PATHS = [
  "%",
  "%00",
  "%ff",
  "%ed%a0%80",
  "..%2f..%2fapp.js",
  "%5c",
  "/",
  "a/b",
  "a%0a",
  "x".repeat(3000),
  "0000-01",
];
const ODD_TYPES = ["text/plain", "application/xml", "multipart/form-data", "application/json; charset=utf-16", ";", ""];
const ODD_HEADERS = [
  ...["Bearer", "Bearer .", "Basic eDp5", "Bearer \u00ff"].map((authorization) => ({ authorization })),
  ...["nonsense", ",,", "fe80::1%eth0", "::ffff:1.2.3.4", "[::1]:80"].map((address) => ({
    "x-forwarded-for": address,
  })),
  ...[{ "content-length": "3" }, { "content-encoding": "gzip" }, { range: "bytes=900000-" }, { "if-match": '"other"' }],
];

/** The path of every value inside `value`, and its own. */
const placesIn = (value) => [
  [],
  ...Object.entries(value && typeof value === "object" ? value : {}).flatMap(([key, inner]) =>
    placesIn(inner).map((place) => [key, ...place]),
  ),
];

/** `body` as JSON with `json` at `place`. Changes get new ids, or all but the first would be answered as repeats. */
function withJsonAt(body, place, json) {
  const root = { body: structuredClone(body) };
  for (const change of root.body.changes ?? []) change.id = randomUUID();
  const keys = ["body", ...place];
  keys.slice(0, -1).reduce((value, key) => value[key], root)[keys.at(-1)] = "<here>";
  return JSON.stringify(root.body).replace('"<here>"', () => json);
}

function oddRequests(route, { param, body = {} }) {
  const url = (value) => `/api${pathOf(route, value)}`;
  const payload = JSON.stringify(body);
  const places = placesIn(body);
  const anyJson = fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...ODD_JSON) }, fc.json({ stringUnit: "binary" }));
  const edits = fc.sample(fc.tuple(fc.constantFrom(...places), anyJson), {
    seed: SEED,
    numRuns: ROUNDS * places.length,
  });
  return [
    ...edits.map(([place, json]) => ({ payload: withJsonAt(body, place, json) })),
    ...["", "{", "\ufeff{}", Buffer.from([0x22, 0xff, 0x22])].map((broken) => ({ payload: broken })),
    ...ODD_PATHS.map((path) => ({ payload, url: param ? url(path) : `${url()}/${path}` })),
    ...ODD_TYPES.map((type) => ({ payload, headers: { "content-type": type } })),
    ...ODD_HEADERS.map((headers) => ({ payload: "{}", headers })),
  ].map((request) => ({ method: route.method, url: url(param), ...request }));
}

function assertAnswered(server, request, reply) {
  const what = `${JSON.stringify(request).slice(0, 1500)} got ${reply.statusCode} ${reply.body.slice(0, 200)}`;
  assert.ok(reply.statusCode < 500, `${what} ${server.logged}`);
  if (reply.statusCode < 400 || request.method === "HEAD") return;
  const { error, serverTime } = reply.json();
  assert.ok(error.code && error.message && serverTime, what);
}

test("no odd request to any route gets a 500, and every refusal has the usual shape", async (t) => {
  const server = await serverFor(t, { env: { TRUST_PROXY: "loopback" } });
  async function newAccount() {
    const account = await fillAccount(server);
    await setCurator(server, account.member.email, true);
    return account;
  }
  let account = await newAccount();
  // Some requests end the session or the account, and the rest would then get no further than the guard.
  async function stayIn({ member }) {
    const { code } = (await member.call("GET", "/account")).body.error ?? {};
    if (code === "session_expired")
      member.token = (await startSession(server.db, member.memberId, server.clock.now())).token;
    else if (code) account = await newAccount();
  }

  for (const route of server.app.routeTable) {
    await t.test(`${route.method} ${route.url} answers every odd request`, async () => {
      for (const request of oddRequests(route, caseFor(routeCases(account, server.origin()), route))) {
        const usual = { authorization: `Bearer ${account.member.token}`, "content-type": "application/json" };
        const reply = await server.app.inject({ ...request, headers: { ...usual, ...request.headers } });
        assertAnswered(server, request, reply);
        if (reply.statusCode === 200) await stayIn(account);
      }
      await account.member.stored();
    });
  }
  assert.deepEqual(server.logged, []);
});

test("no odd request for a page gets a 500 or a file from outside its folder", async (t) => {
  const webDir = scratchDir();
  writeFileSync(join(webDir, "index.html"), "The app");
  const server = await serverFor(t, { webDir });
  const urls = ["/", "/admin", "/admin/", "/assets/", "/.well-known/"].flatMap((folder) =>
    ["", "index.html", "index.html/x", "../routes.js", "%2e%2e/routes.js", ...ODD_PATHS].map((path) => folder + path),
  );
  const requests = [
    ...urls.flatMap((url) => ["GET", "HEAD", "POST", "OPTIONS"].map((method) => ({ method, url }))),
    ...ODD_HEADERS.flatMap((headers) => ["/", "/admin/", "/streak"].map((url) => ({ method: "GET", url, headers }))),
  ];
  for (const request of requests) {
    const reply = await server.app.inject(request);
    assertAnswered(server, request, reply);
    assert.doesNotMatch(reply.body, /^import /);
  }
});
