import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { serverFor } from "../support/server.js";

async function withNotes(t, columns = "") {
  const { db, transact } = await serverFor(t);
  await sql`create table notes (text text primary key ${sql.raw(columns)})`.execute(db);
  return {
    add: (row, finish = () => row.text) =>
      transact((trx) => trx.insertInto("notes").values(row).execute().then(finish)),
    stored: async () => (await db.selectFrom("notes").select("text").orderBy("text").execute()).map(({ text }) => text),
  };
}

const outcomesOf = async (jobs) => (await Promise.allSettled(jobs)).map(({ value }) => value ?? "failed");

test("of transactions begun together, one that throws is undone and the others commit once", async (t) => {
  const { add, stored } = await withNotes(t);
  const jobs = [add({ text: "a" }), add({ text: "b" }, () => assert.fail()), add({ text: "c" })];
  assert.deepEqual(await outcomesOf(jobs), ["a", "failed", "c"]);
  assert.deepEqual(await stored(), ["a", "c"]);
});

test("no transaction reports success unless its commit succeeded", async (t) => {
  const { add, stored } = await withNotes(t, ", parent text references notes (text) deferrable initially deferred");
  assert.deepEqual(await outcomesOf([add({ text: "a", parent: "missing" }), add({ text: "b" })]), ["failed", "b"]);
  assert.deepEqual(await stored(), ["b"]);
});
