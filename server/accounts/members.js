import { randomInt, randomUUID } from "node:crypto";
import { REFERRAL_ALPHABET, REFERRAL_CODE_LENGTH } from "../../constants/limits.js";
import { DEFAULT_SETTINGS } from "../../constants/settings.js";
import { STARTING_TOKENS } from "../../constants/streak.js";
import { emptyTables } from "../../utils/rules/draft.js";
import { dateIn } from "../../utils/zones.js";
import { fromStored, pick, toStored } from "../db/rows.js";
import { select, updateById } from "../db/statements.js";
import { Problem } from "../problem.js";
import { accountDeleted } from "./sessions.js";

/** The part of a profile that the rules change. */
export const RULED_COLUMNS = ["settings", "stamps", "tokens", "best", "milestones", "hasActed", "referralRewards"];

const PROFILE_COLUMNS = ["id", "email", "username", "referralCode", "joinedAt", "joinDate", ...RULED_COLUMNS];

export const ledgerOf = (member) => ({ profile: pick(member, PROFILE_COLUMNS), years: member.years, ...emptyTables() });

const newReferralCode = () =>
  Array.from({ length: REFERRAL_CODE_LENGTH }, () => REFERRAL_ALPHABET[randomInt(REFERRAL_ALPHABET.length)]).join("");

export const newMember = ({ email, passwordHash, timezone, now }) => ({
  id: randomUUID(),
  email,
  passwordHash,
  referralCode: newReferralCode(),
  curator: false,
  joinedAt: now,
  joinDate: dateIn(now, timezone),
  settings: { ...DEFAULT_SETTINGS, timezone },
  stamps: {},
  tokens: STARTING_TOKENS,
  ...{ best: 0, milestones: 0, hasActed: false, referralRewards: 0, years: {} },
  ...{ version: 1, yearVersions: {}, streak: 0, streakAt: now, streakAfter: 0 },
});

export async function findMember(db, column, value, rowLock) {
  const [row] = await select(db, "members", { [column]: value }, rowLock);
  return row && fromStored(row);
}

/** The member behind a session, who can be gone only if a deletion overtook the request. */
export function stillThere(member) {
  if (!member) throw accountDeleted();
  return member;
}

export async function createMember(trx, details) {
  const member = newMember(details);
  const inserted = await trx
    .insertInto("members")
    .values(toStored(member))
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (inserted) return member;
  if (await findMember(trx, "email", details.email)) {
    throw new Problem(409, "email_taken", "That email already has an account. Sign in instead.", "email");
  }
  // Another member drew the same referral code.
  return createMember(trx, details);
}

/** Locks members until the transaction ends, always in the order of their ids. A Map by id of those that exist. */
export async function lockMembers({ rowLock }, trx, ids) {
  const members = new Map();
  for (const id of [...ids].sort()) {
    const member = await findMember(trx, "id", id, rowLock);
    if (member) members.set(id, member);
  }
  return members;
}

export const updateMember = (db, id, values) => updateById(db, "members", id, values);
