import assert from "node:assert/strict";
import { test } from "node:test";
import { setCurator } from "../../server/operator/accounts.js";
import { fillAccount } from "../support/fullAccount.js";
import { caseFor, pathOf, routeCases } from "../support/routeCases.js";
import { rowsHolding } from "../support/rows.js";
import { serverFor } from "../support/server.js";

/** The one thing of another member's that a route may show. */
const PUBLIC = { "GET /api/leaderboard": (account) => `user_${account.marker}` };

const ID_FIELDS = ["id", "userId", "memberId", "referrerId", "refereeId"];

let callers = 0;

/** A new caller for each route, since some routes end the session or the account. */
async function otherMember(server, curator) {
  const member = await server.join({ username: `caller${(callers += 1)}` });
  await member.push(member.change("settings", { values: { adsOptIn: true } }));
  await setCurator(server, member.email, curator);
  return member.token;
}

const CALLERS = {
  "a signed-out caller": { token: () => undefined, refusal: { member: 401, curator: 401 } },
  "a token made from A's id": {
    token: (_, { memberId }) => `${memberId}.${"A".repeat(43)}`,
    refusal: { member: 401, curator: 401 },
  },
  "member B": { token: (server) => otherMember(server, false), refusal: { curator: 403 } },
  "a curator": { token: (server) => otherMember(server, true), refusal: {} },
};

async function checkIsolation(server, callerName) {
  const caller = CALLERS[callerName];
  const account = await fillAccount(server);
  const { member } = account;
  const cases = routeCases(account, server.origin());
  const forged = Object.fromEntries(ID_FIELDS.map((field) => [field, member.memberId]));
  const before = await rowsHolding(server.db, [member.memberId]);

  for (const route of server.app.routeTable) {
    const name = `${route.method} ${route.url}`;
    const { param, body } = caseFor(cases, route);
    const changes = body?.changes?.map((change) => ({ ...forged, ...change }));
    const reply = await server.call(route.method, `${pathOf(route, param)}?${new URLSearchParams(forged)}`, {
      token: await caller.token(server, member),
      headers: { "x-user-id": member.memberId },
      body: route.method === "GET" ? undefined : { ...forged, ...body, changes },
    });

    const refusal = caller.refusal[route.access];
    if (refusal) assert.equal(reply.status, refusal, `${name} let ${callerName} in`);
    else
      assert.ok(
        reply.status < 500 && !["bad_request", "not_found"].includes(reply.body.error?.code),
        `${name} was not reached: ${reply.text}`,
      );
    const shown = account.secrets.filter((secret) => reply.text.includes(secret) && secret !== PUBLIC[name]?.(account));
    assert.deepEqual(shown, [], `${name} showed A's data`);
    assert.deepEqual(await rowsHolding(server.db, [member.memberId]), before, `${name} changed A's data`);
  }
}

for (const callerName of Object.keys(CALLERS)) {
  test(`privacy 4: on every route, ${callerName} can neither read nor change anything of member A's`, async (t) =>
    checkIsolation(await serverFor(t), callerName));
}

/** Makes one route believe the member id that it is sent. */
const trustingIds = (url) => (app) =>
  app.addHook("preHandler", async (request) => {
    if (request.session && request.routeOptions.url === url) request.session.memberId = request.query.memberId;
  });

for (const [fault, plant, expected] of [
  [
    "route with no case",
    (app) => app.routeTable.unshift({ method: "GET", url: "/api/diary", access: "member" }),
    /diary has no case/,
  ],
  ["read by a sent id", trustingIds("/api/account"), /GET \/api\/account showed A's data/],
  ["write by a sent id", trustingIds("/api/account/other-sessions"), /other-sessions changed A's data/],
]) {
  test(`privacy 4: a planted ${fault} fails the check`, async (t) => {
    const server = await serverFor(t);
    plant(server.app);
    await assert.rejects(checkIsolation(server, "member B"), expected);
  });
}
