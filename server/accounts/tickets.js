// A ticket is a secret that works once and expires: a password reset link, or a passkey challenge.

import { MINUTE_MS } from "../../utils/dates.js";
import { sha256 } from "./secrets.js";

export const issueTicket = (db, { secret, purpose, memberId = null, now, minutes }) =>
  db
    .insertInto("tickets")
    .values({ hash: sha256(secret), purpose, memberId, expiresAt: now + minutes * MINUTE_MS })
    .execute();

/** `{ memberId }` of the ticket, whether or not it is live, or undefined. */
export const ticketOwner = (db, secret) =>
  db.selectFrom("tickets").select("memberId").where("hash", "=", sha256(secret)).executeTakeFirst();

/** Uses the ticket up, if it is live and was issued to `memberId`, which is null for nobody. Says whether it was. */
export async function redeemTicket(db, { secret, purpose, memberId, now }) {
  const { numDeletedRows } = await db
    .deleteFrom("tickets")
    .where("hash", "=", sha256(secret))
    .where("purpose", "=", purpose)
    .where("memberId", memberId === null ? "is" : "=", memberId)
    .where("expiresAt", ">", now)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export const voidTickets = (db, memberId) => db.deleteFrom("tickets").where("memberId", "=", memberId).execute();
