// The statements of every sync, as text, since building them with Kysely costs more than running them. Tables and
// columns are named by the code, and values only ever go as parameters.

import { CompiledQuery } from "kysely";
import { toStored } from "./rows.js";

const quoted = (columns) => columns.map((column) => `"${column}"`);

/** `write(mark)` gives the statement, and calls `mark(value)` for each value in the order that they stand in it. */
function run(db, write) {
  const values = [];
  return db.executeQuery(
    CompiledQuery.raw(
      write((value) => `$${values.push(value)}`),
      values,
    ),
  );
}

/** The stored rows that match all of `where`, which gives a column its value or a list of one or more. */
export async function select(db, table, where, ending = "") {
  const { rows } = await run(db, (mark) => {
    const tests = Object.entries(where).map(([column, value]) => `"${column}" in (${[value].flat().map(mark)})`);
    return `select * from "${table}" where ${["true", ...tests].join(" and ")} ${ending}`;
  });
  return rows;
}

/** `rows` all have the same columns. */
export function insert(db, table, rows, ending = "") {
  const columns = Object.keys(rows[0]);
  return run(db, (mark) => {
    const tuples = rows.map(toStored).map((row) => `(${columns.map((column) => mark(row[column]))})`);
    return `insert into "${table}" (${quoted(columns)}) values ${tuples} ${ending}`;
  });
}

/** Inserts `rows`, replacing any that have the same `keys`. */
export function upsert(db, table, keys, rows) {
  const others = quoted(Object.keys(rows[0]).filter((column) => !keys.includes(column)));
  const replacements = others.map((column) => `${column} = excluded.${column}`);
  return insert(db, table, rows, `on conflict (${quoted(keys)}) do update set ${replacements}`);
}

export const updateById = (db, table, id, values) =>
  run(db, (mark) => {
    const settings = Object.entries(toStored(values)).map(([column, value]) => `"${column}" = ${mark(value)}`);
    return `update "${table}" set ${settings} where id = ${mark(id)}`;
  });
