// A ticket is a secret that works once and expires: a password reset link, or a passkey challenge.

import { MINUTE_MS } from "../../utils/dates.js";
import { sha256 } from "./secrets.js";

export const issueTicket = (db, { secret, purpose, memberId = null, now, minutes }) =>
  db
    .insertInto("tickets")
    .values({ hash: sha256(secret), purpose, memberId, expiresAt: now + minutes * MINUTE_MS })
    .execute();

/** Uses the ticket up. Gives `{ memberId }`, or undefined when there is no such live ticket. */
export const redeemTicket = (db, { secret, purpose, now }) =>
  db
    .deleteFrom("tickets")
    .where("hash", "=", sha256(secret))
    .where("purpose", "=", purpose)
    .where("expiresAt", ">", now)
    .returning("memberId")
    .executeTakeFirst();

export const voidTickets = (db, memberId) => db.deleteFrom("tickets").where("memberId", "=", memberId).execute();
