import { randomUUID } from "node:crypto";
import { MILESTONE_DAYS } from "../../constants/streak.js";
import { dayAndMonth, rollbackWords } from "../../utils/wording.js";

const tokenNotice = (title, body) => ({ type: "token", title, body, target: "/streak" });
const referralNotice = (body) => ({ type: "referral", title: "You both earned a token", body, target: "/invite" });

// No notice names another member, so none outlives that member's deletion.
const GRANTS = {
  milestone: () => tokenNotice("You earned a repair token", `That's another ${MILESTONE_DAYS} days of kindness.`),
  refund: ({ date }) => tokenNotice("Your token came back", `${dayAndMonth(date)} didn't need its repair after all.`),
  referral: () => referralNotice("Your first kind act earned a repair token for you and the friend who invited you."),
  friend: () => referralNotice("A friend you invited logged their first kind act."),
};

function noticeWrite(notice, now) {
  const id = randomUUID();
  return { table: "notifications", key: id, row: { id, ...notice, read: false, createdAt: now } };
}

export const grantNotice = (grant, now) => noticeWrite(GRANTS[grant.reason](grant), now);

export const rollbackNotice = (change, code, now) =>
  noticeWrite({ type: "system", ...rollbackWords(change, code), target: "/sync" }, now);
