// A ledger is one member's state: { profile, years, completions, pauses, notifications }. The last three are Maps that
// need hold only the rows a change names. Rules edit a draft, which is a private copy that also notes what they did.

import { markOn, putMark } from "./marks.js";

export const LEDGER_TABLES = ["completions", "pauses", "notifications"];

export const emptyTables = () => Object.fromEntries(LEDGER_TABLES.map((table) => [table, new Map()]));

export const copyLedger = (ledger) => ({
  profile: { ...ledger.profile },
  years: { ...ledger.years },
  ...Object.fromEntries(LEDGER_TABLES.map((table) => [table, new Map(ledger[table])])),
});

/** Applies `{ table, key, row }` to a ledger that the caller owns. A null row removes. */
export function putRow(ledger, { table, key, row }) {
  if (!LEDGER_TABLES.includes(table)) return;
  if (row) ledger[table].set(key, row);
  else ledger[table].delete(key);
}

export function writeRow(draft, table, key, row) {
  const write = { table, key, row };
  putRow(draft, write);
  draft.writes.push(write);
}

export const raiseFlag = ({ years }, date, flag) => putMark(years, date, markOn(years, date) | flag);

export const lowerFlag = ({ years }, date, flag) => putMark(years, date, markOn(years, date) & ~flag);

/** The last write to each row, in the order of those writes. */
export function lastWrites(writes) {
  const latest = new Map();
  for (const write of writes) {
    const id = `${write.table} ${write.key}`;
    latest.delete(id);
    latest.set(id, write);
  }
  return [...latest.values()];
}
