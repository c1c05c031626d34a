import { shiftDate } from "../dates.js";
import { noteProblem } from "../fields.js";
import { lowerFlag, raiseFlag, writeRow } from "./draft.js";
import { DONE } from "./marks.js";
import { cutPause } from "./pauses.js";
import { refundRepair } from "./tokens.js";

/** The id settles a tie, so that every device lists the same order. */
export const oldestFirst = (a, b) => a.at - b.at || (a.id < b.id ? -1 : 1);

export const completionsOn = ({ completions }, date) =>
  [...completions.values()].filter((completion) => completion.date === date).sort(oldestFirst);

export const logRefusal = (_ledger, { note }) => (note && noteProblem(note) ? "note_too_long" : null);

export function addCompletion(draft, { id, actId, note, endsPauseId, at, madeOn }) {
  writeRow(draft, "completions", id, { id, actId, date: madeOn, note: note || null, at });
  raiseFlag(draft, madeOn, DONE);
  refundRepair(draft, madeOn);
  if (endsPauseId) cutPause(draft, endsPauseId, shiftDate(madeOn, -1));
  draft.profile.hasActed = true;
}

export function undoRefusal({ completions }, { completionId, madeOn }) {
  const completion = completions.get(completionId);
  return completion && completion.date !== madeOn ? "not_today" : null;
}

export function removeCompletion(draft, { completionId, madeOn }) {
  if (!draft.completions.has(completionId)) return;
  writeRow(draft, "completions", completionId, null);
  if (completionsOn(draft, madeOn).length === 0) lowerFlag(draft, madeOn, DONE);
}
