import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

/** When set, each test server gets a database of its own on this PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const scratchRoot = mkdtempSync(join(tmpdir(), "kindling-"));
process.on("exit", () => rmSync(scratchRoot, { recursive: true, force: true }));

/** A new folder that is removed when the process ends. */
export const scratchDir = () => mkdtempSync(join(scratchRoot, "dir-"));

async function onPostgres(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function scratchPostgres(adminUrl = POSTGRES_URL) {
  if (!adminUrl) throw new Error("This test needs PostgreSQL. Run it through scripts/with-postgres.js.");
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await onPostgres(adminUrl, `create database ${name}`);
  const url = Object.assign(new URL(adminUrl), { pathname: `/${name}` }).href;
  return { url, drop: () => onPostgres(adminUrl, `drop database ${name} with (force)`) };
}

/** The environment that points a server at an empty database of the engine under test. */
export async function scratchDatabase() {
  if (!POSTGRES_URL) return { env: { DATA_DIR: scratchDir() }, drop: async () => {} };
  const { url, drop } = await scratchPostgres();
  return { env: { DATABASE_URL: url }, drop };
}

/** The environment of an empty database that outlives the servers which the test `t` starts on it. */
export async function databaseFor(t) {
  const { env, drop } = await scratchDatabase();
  t.after(drop);
  return env;
}
