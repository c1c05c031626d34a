import { SYNC_BATCH_CHANGES, SYNC_BODY_BYTES } from "../../constants/limits.js";
import { ledgerOf } from "../accounts/members.js";
import { countInSplit } from "../community/charities.js";
import { payReferrer, withMemberAndReferrer } from "../community/referrals.js";
import { pick } from "../db/rows.js";
import { select } from "../db/statements.js";
import { TEXT, objectOf } from "../http/forms.js";
import { contentSince } from "../library/content.js";
import { readFeed } from "./feed.js";
import { pushChanges } from "./push.js";

const VERSION = { type: "integer", minimum: 0, maximum: Number.MAX_SAFE_INTEGER, default: 0 };

// The changes have no schema here: the rules check each one, so that a bad one is refused alone.
const BODY = objectOf(
  {
    cursor: VERSION,
    contentVersion: VERSION,
    epoch: { ...TEXT, nullable: true },
    changes: { type: "array", maxItems: SYNC_BATCH_CHANGES, default: [] },
  },
  [],
);

async function exchange(trx, { member: before, referrer }, { body, now }) {
  const [meta] = await select(trx, "meta", {});
  // A new device, or one that last synced with a database since replaced by its backup, starts from nothing.
  const restart =
    body.epoch !== meta.epoch ||
    body.cursor === 0 ||
    body.cursor > before.version ||
    body.contentVersion > meta.contentVersion;
  const { cursor, contentVersion } = restart ? { cursor: 0, contentVersion: 0 } : body;
  const missed = cursor < before.version ? await readFeed(trx, before.id, cursor) : { writes: [], more: false };

  const { answers, member, writes } = await pushChanges(trx, before, {
    changes: body.changes,
    referred: !!referrer,
    now,
  });
  if (referrer && member.hasActed) await payReferrer(trx, { referrer, refereeId: member.id, now });
  if (member.settings.adsOptIn) await countInSplit(trx, member, now);

  const content = contentVersion < meta.contentVersion ? await contentSince(trx, contentVersion) : [];
  const feed = missed.more ? missed.writes : [...missed.writes, ...writes];
  const changedYears = Object.keys(member.years).filter((year) => member.yearVersions[year] > cursor);
  return {
    epoch: meta.epoch,
    contentVersion: meta.contentVersion,
    answers,
    restart,
    more: missed.more,
    cursor: missed.more ? feed.at(-1).version : member.version,
    writes: [...content, ...feed.map(({ table, key, row }) => ({ table, key, row }))],
    ...(cursor < member.version && { profile: ledgerOf(member).profile, years: pick(member.years, changedYears) }),
  };
}

export function syncRoutes(api, services) {
  api.post("/sync", { bodyLimit: SYNC_BODY_BYTES, schema: { body: BODY } }, async ({ session, body }) => {
    const reply = await withMemberAndReferrer(services, session.memberId, (trx, locked) =>
      exchange(trx, locked, { body, now: services.clock.now() }),
    );
    return { ...reply, crashDsn: services.config.sentryDsn };
  });
}
