import { randomUUID } from "node:crypto";
import { sql } from "kysely";

// Instants are milliseconds since 1970, flags are 0 or 1, and JSON is text, so that both engines read alike.
const TEXT = sql`text not null`;
const NUMBER = sql`bigint not null`;
const TEXT_OR_NULL = sql`text`;
const NUMBER_OR_NULL = sql`bigint`;
const MEMBER = sql`text not null references members (id)`;
const MEMBER_OR_NULL = sql`text references members (id)`;

const all = (type, ...columns) => Object.fromEntries(columns.map((column) => [column, type]));

/** Table name to [primary key, columns]. */
const TABLES = {
  meta: [["epoch"], { epoch: TEXT, ...all(NUMBER, "format", "contentVersion") }],
  members: [
    null,
    {
      id: sql`text not null primary key`,
      ...all(sql`text not null unique`, "email", "referralCode"),
      usernameKey: sql`text unique`,
      username: TEXT_OR_NULL,
      ...all(NUMBER, "curator", "joinedAt", "version", "tokens", "best", "milestones", "hasActed", "referralRewards"),
      ...all(NUMBER, "streak", "streakAt", "streakAfter"),
      lapsesAt: NUMBER_OR_NULL,
      ...all(TEXT, "passwordHash", "joinDate", "settings", "stamps", "yearVersions", "years"),
    },
  ],
  completions: [
    ["memberId", "id"],
    { memberId: MEMBER, ...all(TEXT, "id", "actId", "date"), ...all(NUMBER, "at", "version"), note: TEXT_OR_NULL },
  ],
  repairs: [
    ["memberId", "date"],
    { memberId: MEMBER, ...all(TEXT, "date", "id"), ...all(NUMBER, "usedAt", "version") },
  ],
  pauses: [["memberId", "id"], { memberId: MEMBER, ...all(TEXT, "id", "start", "end"), version: NUMBER }],
  notifications: [
    ["memberId", "id"],
    {
      memberId: MEMBER,
      ...all(TEXT, "id", "type", "title", "body", "target"),
      ...all(NUMBER, "read", "createdAt", "version"),
    },
  ],
  removals: [["memberId", "version"], { memberId: MEMBER, version: NUMBER, ...all(TEXT, "kind", "key") }],
  answers: [["memberId", "changeId"], { memberId: MEMBER, changeId: TEXT, refusal: TEXT_OR_NULL }],
  sessions: [["tokenHash"], { tokenHash: TEXT, memberId: MEMBER, ...all(NUMBER, "createdAt", "usedAt") }],
  passkeys: [["id"], { id: TEXT, memberId: MEMBER, publicKey: TEXT, ...all(NUMBER, "counter", "createdAt") }],
  tickets: [["hash"], { ...all(TEXT, "hash", "purpose"), memberId: MEMBER_OR_NULL, expiresAt: NUMBER }],
  referrals: [["refereeId"], { ...all(MEMBER, "refereeId", "referrerId"), state: TEXT, createdAt: NUMBER }],
  charityChoices: [["memberId", "month"], { memberId: MEMBER, ...all(TEXT, "month", "charityIds") }],
  attempts: [["bucket"], { bucket: TEXT, ...all(NUMBER, "count", "resetsAt") }],
  deletionRequests: [["id"], all(TEXT, "id", "requestedAt", "state")],
  acts: [["id"], { ...all(TEXT, "id", "title", "description", "category"), ...all(NUMBER, "active", "version") }],
  quotes: [["id"], { ...all(TEXT, "id", "text", "attribution", "source"), showDate: TEXT_OR_NULL, version: NUMBER }],
  charities: [["id"], { ...all(TEXT, "id", "name"), month: TEXT_OR_NULL }],
};

const INDEXES = [
  sql`members_ranking on members (streak desc, best desc, "streakAt", "usernameKey") where "usernameKey" is not null`,
  sql`members_lapsing on members ("lapsesAt") where "lapsesAt" is not null`,
  sql`completions_by_version on completions ("memberId", version)`,
  sql`completions_by_date on completions ("memberId", date)`,
  sql`notifications_by_version on notifications ("memberId", version)`,
  sql`sessions_by_member on sessions ("memberId")`,
  sql`sessions_by_use on sessions ("usedAt")`,
  sql`passkeys_by_member on passkeys ("memberId")`,
  sql`referrals_by_referrer on referrals ("referrerId")`,
  sql`choices_by_month on "charityChoices" (month)`,
];

export async function format1(trx, { tableOptions }) {
  for (const [name, [key, columns]] of Object.entries(TABLES)) {
    const parts = Object.entries(columns).map(([column, type]) => sql`${sql.id(column)} ${type}`);
    if (key) parts.push(sql`primary key (${sql.join(key.map((column) => sql.id(column)))})`);
    await sql`create table ${sql.id(name)} (${sql.join(parts)}) ${key ? tableOptions : sql``}`.execute(trx);
  }
  for (const index of INDEXES) await sql`create index ${index}`.execute(trx);
  await trx.insertInto("meta").values({ epoch: randomUUID(), format: 0, contentVersion: 0 }).execute();
}
