import assert from "node:assert/strict";
import { test } from "node:test";
import { newCurator, outcome, serverFor } from "../support/server.js";

const MONTH = "2027-01";

const choose = async (member, charityIds, month = MONTH) =>
  outcome(await member.call("PUT", "/charities/choice", { month, charityIds }));

async function optedIn(server, options) {
  const member = await server.join(options);
  await member.push(member.change("settings", { values: { adsOptIn: true } }));
  return member;
}

async function withList(t) {
  const server = await serverFor(t);
  const curator = await newCurator(server);
  const list = (names) => curator.call("PUT", `/curator/charities/${MONTH}`, { names });
  const ids = (await list("A\nB\nC\nD")).body.charities.map(({ id }) => id);
  async function split() {
    const { members, charities } = await curator.ok("GET", `/curator/charities/${MONTH}`);
    return { members, ...Object.fromEntries(charities.map(({ name, share }) => [name, share])) };
  }
  return { server, list, ids, split };
}

test("a month with no list shows charities marked as examples, and none is chosen", async (t) => {
  const { month, charities, chosen } = await (await (await serverFor(t)).join()).ok("GET", "/charities");
  assert.deepEqual([month, chosen, charities.length > 3], [MONTH, [], true]);
  assert.ok(charities.every(({ example }) => example));
});

test("a member with ads on picks up to three different charities from the month's list", async (t) => {
  const { server, ids } = await withList(t);
  assert.equal(await choose(await server.join(), [ids[0]]), "409 ads_off");
  const member = await optedIn(server);
  assert.equal(await choose(member, ids.slice(1)), "200");
  assert.equal(await choose(member, ids), "400 bad_request");
  assert.equal(await choose(member, [ids[0], ids[0]]), "400 bad_request");
  assert.equal(await choose(member, ["example-food"]), "409 unknown_charity");
  assert.deepEqual((await member.ok("GET", "/charities")).chosen, ids.slice(1).sort());
});

test("choices lock when the member's month ends, and the list when the month has ended everywhere", async (t) => {
  const { server, list, ids } = await withList(t);
  const [east, west] = [await optedIn(server, { timezone: "Asia/Tokyo" }), await optedIn(server)];
  server.clock.time = Date.parse("2027-02-01T00:00+09:00");
  assert.deepEqual([await choose(east, [ids[0]]), await choose(west, [ids[0]])], ["409 month_locked", "200"]);
  server.clock.time = Date.parse("2027-02-01T00:00-12:00") - 1;
  assert.equal(outcome(await list("A")), "200");
  server.clock.time += 1;
  assert.equal(outcome(await list("B")), "409 month_locked");
});

test("each member with ads on has one share, and one with no choice counts evenly", async (t) => {
  const { server, ids, split } = await withList(t);
  assert.deepEqual(await split(), { members: 0, A: 0.25, B: 0.25, C: 0.25, D: 0.25 });
  await (await server.join()).push();
  await optedIn(server);
  await choose(await optedIn(server), ids.slice(0, 2));
  assert.deepEqual(await split(), { members: 2, A: 0.375, B: 0.375, C: 0.125, D: 0.125 });
});

test("a charity that stays on an edited list keeps its members, and one that goes frees their share", async (t) => {
  const { server, list, ids, split } = await withList(t);
  await choose(await optedIn(server), [ids[0]]);
  await choose(await optedIn(server), [ids[1]]);
  assert.equal((await list("A\na")).body.error.field, "names");
  await list(" a \r\n\nE");
  assert.deepEqual(await split(), { members: 2, a: 0.75, E: 0.25 });
});
