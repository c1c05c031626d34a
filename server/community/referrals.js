import { FORMS } from "../../utils/fields.js";
import { withReferralReward } from "../../utils/rules/tokens.js";
import { findMember, ledgerOf, lockMembers, stillThere } from "../accounts/members.js";
import { isMissingMember } from "../db/rows.js";
import { LIMITED } from "../http/access.js";
import { formSchema, readForm } from "../http/forms.js";
import { Problem } from "../problem.js";
import { saveLedger } from "../sync/ledgers.js";
import { grantNotice } from "../sync/notices.js";

const REFERRALS_LISTED = 200;

const codeRefused = (code, message) => new Problem(409, code, message, "referralCode");

const unknownCode = () => codeRefused("unknown_code", "No one has that referral code. Check it with your friend.");

const referralOf = (db, refereeId) =>
  db.selectFrom("referrals").select(["referrerId", "state"]).where("refereeId", "=", refereeId).executeTakeFirst();

export async function referrerWithCode(db, referralCode) {
  const referrer = await findMember(db, "referralCode", referralCode);
  if (!referrer) throw unknownCode();
  return referrer.id;
}

/** The referee is new or locked, so a member who has gone is the referrer. */
export const addReferral = (trx, { referrerId, refereeId, now }) =>
  trx
    .insertInto("referrals")
    .values({ referrerId, refereeId, state: "joined", createdAt: now })
    .execute()
    .catch((error) => {
      throw isMissingMember(error) ? unknownCode() : error;
    });

/**
 * Runs `work(trx, { member, referrer })` with the member locked, and their referrer too while the reward is unpaid.
 * Two locks must be taken in a fixed order, so on finding a referrer it lets go and starts again with both.
 */
export async function withMemberAndReferrer(services, memberId, work, referrerId) {
  const outcome = await services.transact(async (trx) => {
    const locked = await lockMembers(services, trx, referrerId ? [memberId, referrerId] : [memberId]);
    const member = stillThere(locked.get(memberId));
    const waiting = member.hasActed ? undefined : (await referralOf(trx, memberId))?.referrerId;
    if (waiting && waiting !== referrerId) return { waiting };
    return { result: await work(trx, { member, referrer: waiting && locked.get(waiting) }) };
  });
  return outcome.waiting ? withMemberAndReferrer(services, memberId, work, outcome.waiting) : outcome.result;
}

/** The referee's own token comes from the rules, in the same transaction. */
export async function payReferrer(trx, { referrer, refereeId, now }) {
  const before = ledgerOf(referrer);
  const ledger = { ...before, profile: withReferralReward(before.profile) };
  await saveLedger(trx, referrer, { ledger, writes: [grantNotice({ reason: "friend" }, now)], now });
  await trx.updateTable("referrals").set({ state: "rewarded" }).where("refereeId", "=", refereeId).execute();
}

export function referralRoutes(api, services) {
  const { db, clock } = services;

  api.get("/referrals", async ({ session: { memberId } }) => ({
    own: (await referralOf(db, memberId))?.state ?? null,
    friends: await db
      .selectFrom("referrals")
      .innerJoin("members", "members.id", "referrals.refereeId")
      .select(["members.username", "referrals.state"])
      .where("referrerId", "=", memberId)
      .orderBy("referrals.createdAt", "desc")
      .limit(REFERRALS_LISTED)
      .execute(),
  }));

  api.post("/referrals", { config: LIMITED, schema: formSchema(FORMS.referral) }, async ({ session, body }) => {
    const refereeId = session.memberId;
    const referrerId = await referrerWithCode(db, readForm(FORMS.referral, body).referralCode);
    if (referrerId === refereeId) throw codeRefused("own_code", "That's your own code. Enter a friend's.");
    await db.transaction().execute(async (trx) => {
      const referee = stillThere((await lockMembers(services, trx, [refereeId])).get(refereeId));
      const existing = await referralOf(trx, refereeId);
      if (existing?.referrerId === referrerId) return;
      if (referee.hasActed) throw codeRefused("too_late", "A code can only be entered before your first kind act.");
      if (existing) throw codeRefused("already_referred", "You already joined with a friend's code.");
      await addReferral(trx, { referrerId, refereeId, now: clock.now() });
    });
    return {};
  });
}
