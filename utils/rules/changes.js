import { clockRefusal } from "./clocks.js";
import { addCompletion, logRefusal, removeCompletion, undoRefusal } from "./completions.js";
import { copyLedger, writeRow } from "./draft.js";
import { addPause, cutPause, pauseRefusal } from "./pauses.js";
import { addRepair, repairRefusal } from "./repairs.js";
import { changeZone, mergeSettings } from "./settings.js";
import { isWellFormed } from "./shapes.js";
import { currentRun, findRuns } from "./streak.js";
import { settleMilestones, withReferralReward } from "./tokens.js";

function markRead(draft, { notificationIds }) {
  for (const id of notificationIds) {
    const notification = draft.notifications.get(id);
    if (notification && !notification.read) writeRow(draft, "notifications", id, { ...notification, read: true });
  }
}

// A dated change belongs to its made-on date, so a wrong clock refuses it. The others merge by `at`.
const RULES = {
  log: { dated: true, refusal: logRefusal, apply: addCompletion },
  undo: { dated: true, refusal: undoRefusal, apply: removeCompletion },
  repair: { dated: true, refusal: repairRefusal, apply: addRepair },
  pause: { dated: true, refusal: pauseRefusal, apply: addPause },
  endPause: { dated: true, apply: (draft, { pauseId, madeOn }) => cutPause(draft, pauseId, madeOn) },
  zone: { apply: changeZone },
  settings: { apply: mergeSettings },
  read: { apply: markRead },
};

function applyChange(draft, change, { clocks, referred }) {
  if (!isWellFormed(change)) return "malformed";
  const rule = RULES[change.type];
  const refusal = (rule.dated && clocks && clockRefusal(change.madeOn, clocks)) || rule.refusal?.(draft, change);
  if (refusal) return refusal;

  const hadActed = draft.profile.hasActed;
  rule.apply(draft, rule.dated ? change : { ...change, at: Math.min(change.at, clocks?.serverNow ?? Infinity) });

  const runs = findRuns(draft.years);
  settleMilestones(draft, runs);
  draft.profile.best = Math.max(draft.profile.best, currentRun(runs, change.madeOn).length);
  if (referred && !hadActed && draft.profile.hasActed) {
    draft.profile = withReferralReward(draft.profile);
    draft.grants.push({ reason: "referral" });
  }
  return null;
}

/**
 * The one way that a ledger changes, on the phone and on the server. Each change is judged on its own, in order.
 *
 * `clocks` (see clockRefusal) is left out when pending changes are replayed, since those were checked when made.
 * `referred` is set by the server while a referral waits for this member's first act.
 *
 * Returns a new ledger and, for each change, `{ refusal, writes, grants }`.
 */
export function applyChanges(ledger, changes, options = {}) {
  const draft = copyLedger(ledger);
  const outcomes = changes.map((change) => {
    Object.assign(draft, { writes: [], grants: [] });
    return { refusal: applyChange(draft, change, options), writes: draft.writes, grants: draft.grants };
  });
  const { writes: _writes, grants: _grants, ...next } = draft;
  return { ledger: next, outcomes };
}
