// Looking into a server's database from outside, by what it holds and not by what the code says it holds.

import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { readConfig } from "../../server/config.js";
import { openDatabase } from "../../server/db/open.js";

/** Table name to its sorted column names. */
export async function schemaOf(db) {
  const tables = await db.introspection.getTables();
  return Object.fromEntries(tables.map(({ name, columns }) => [name, columns.map((column) => column.name).sort()]));
}

/** Table name to all its rows, in an order that is the same on either engine. */
export async function allRows(db) {
  const rows = {};
  for (const [table, columns] of Object.entries(await schemaOf(db))) {
    const texts = (await db.selectFrom(table).select(columns).execute()).map((row) => JSON.stringify(row));
    rows[table] = texts.sort().map((text) => JSON.parse(text));
  }
  return rows;
}

/** The rows that hold any of `strings`, by table. Tables with none are left out. */
export async function rowsHolding(db, strings) {
  const holds = (row) => strings.some((text) => JSON.stringify(row).includes(text));
  const tables = Object.entries(await allRows(db)).map(([table, rows]) => [table, rows.filter(holds)]);
  return Object.fromEntries(tables.filter(([, rows]) => rows.length > 0));
}

/** Which of `strings` are in the bytes of any file in `dir`. */
export function stringsOnDisk(dir, strings) {
  const files = readdirSync(dir).map((name) => readFileSync(join(dir, name)));
  return strings.filter((text) => files.some((bytes) => bytes.includes(text)));
}

/** Runs `work(db)` on the database that a server's environment names. */
export async function withDatabase(env, work) {
  const { db } = await openDatabase(readConfig(env));
  return work(db).finally(() => db.destroy());
}
