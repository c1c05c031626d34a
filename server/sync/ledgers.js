import { lastWrites } from "../../utils/rules/draft.js";
import { lapseStanding, nextStanding } from "../../utils/rules/standing.js";
import { RULED_COLUMNS, ledgerOf, updateMember } from "../accounts/members.js";
import { pick } from "../db/rows.js";
import { appendFeed, syncedRow } from "./feed.js";

/** The member's ledger, with just the rows that these well-formed changes name. A plain act names none. */
export async function loadLedger(trx, member, changes) {
  const ledger = ledgerOf(member);
  const ofType = (type) => changes.filter((change) => change.type === type);
  const mine = (table) => trx.selectFrom(table).selectAll().where("memberId", "=", member.id);
  async function fill(table, query) {
    for (const row of await query.execute()) ledger[table].set(row.id, syncedRow(row));
  }

  const undos = ofType("undo");
  if (undos.length > 0) {
    const [ids, dates] = [undos.map((undo) => undo.completionId), undos.map((undo) => undo.madeOn)];
    await fill("completions", mine("completions").where("id", "in", ids));
    await fill("completions", mine("completions").where("date", "in", dates));
  }
  if (changes.some(({ type, endsPauseId }) => type === "pause" || type === "endPause" || endsPauseId)) {
    await fill("pauses", mine("pauses"));
  }
  for (const { notificationIds } of ofType("read")) {
    await fill("notifications", mine("notifications").where("id", "in", notificationIds));
  }
  return ledger;
}

/** Stores a locked member's new ledger and its writes. Returns the member as now stored, and the numbered writes. */
export async function saveLedger(trx, member, { ledger, writes, now }) {
  const numbered = lastWrites(writes).map((write, index) => ({ ...write, version: member.version + index + 1 }));
  const version = member.version + numbered.length + 1;
  const changedYears = Object.keys(ledger.years).filter((year) => ledger.years[year] !== member.years[year]);
  const standing = nextStanding(lapseStanding(member, ledgerOf(member), now), ledger, now);
  const values = Object.assign(pick(ledger.profile, RULED_COLUMNS), standing, {
    years: ledger.years,
    yearVersions: { ...member.yearVersions, ...Object.fromEntries(changedYears.map((year) => [year, version])) },
    version,
  });
  await appendFeed(trx, member.id, numbered);
  const changed = Object.keys(values).filter((column) => values[column] !== member[column]);
  await updateMember(trx, member.id, pick(values, changed));
  return { member: { ...member, ...values }, writes: numbered };
}
