import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { startCluster } from "../support/cluster.js";
import { processFor } from "../support/processes.js";
import { atOnce, outcome } from "../support/server.js";

test("a database crash in mid-sync fails the request, not the servers, and the retry counts once", async (t) => {
  const cluster = await startCluster();
  const servers = await atOnce(2, () => processFor(t, { DATABASE_URL: cluster.url }));
  const members = await atOnce(2, (index) => servers[index].join());
  const [earlier, interrupted] = [members[0].act(), members[0].act({ note: "a private note" })];
  await atOnce(2, (index) => members[index].push(earlier));

  // The lock holds each sync after it has written its receipt, and before it has written its act.
  const holder = new pg.Client(cluster.url).on("error", () => {});
  await holder.connect();
  await holder.query("begin; lock table completions in exclusive mode");
  const replies = atOnce(2, (index) => members[index].call("POST", "/sync", { changes: [interrupted] }));
  while ((await holder.query("select from pg_locks where not granted")).rowCount < 2) await sleep(10);
  cluster.crash();

  assert.deepEqual((await replies).map(outcome), ["500 server_trouble", "500 server_trouble"]);
  assert.equal((await servers[0].call("GET", "/health")).status, 500);
  cluster.start();

  for (const [index, member] of members.entries()) {
    const ids = async () => (await member.stored()).completions.map(({ id }) => id).sort();
    assert.deepEqual(await ids(), [earlier.id]);
    await atOnce(2, (other) => servers[other].asMember(member).push(interrupted));
    assert.deepEqual(await ids(), [earlier.id, interrupted.id].sort());
    assert.doesNotMatch(servers[index].output.stderr, /private note|example\.com|127\.0\.0\.1/);
  }
  assert.deepEqual(await atOnce(2, async (index) => (await servers[index].stop()).code), [0, 0]);
});
