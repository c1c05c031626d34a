import { PAUSE_MAX_DAYS, PAUSE_MAX_YEARS_AHEAD, PAUSES_PER_MONTH } from "../../constants/streak.js";
import { datesFrom, daysBetween, monthOf, shiftDate } from "../dates.js";
import { lowerFlag, raiseFlag, writeRow } from "./draft.js";
import { PAUSED } from "./marks.js";
import { refundRepair } from "./tokens.js";

export const pauseCovering = ({ pauses }, date) =>
  [...pauses.values()].find((pause) => pause.start <= date && date <= pause.end);

export const pausesLeftIn = ({ pauses }, month) =>
  PAUSES_PER_MONTH - [...pauses.values()].filter((pause) => monthOf(pause.start) === month).length;

export function pauseStatus(pause, today) {
  if (today < pause.start) return "scheduled";
  return today <= pause.end ? "active" : "ended";
}

export function pauseRefusal(ledger, { start, end, madeOn }) {
  const length = daysBetween(start, end) + 1;
  if (start < madeOn) return "starts_in_past";
  if (length < 1 || length > PAUSE_MAX_DAYS) return "bad_length";
  if ([...ledger.pauses.values()].some((other) => other.start <= end && start <= other.end)) return "overlaps";
  if (pausesLeftIn(ledger, monthOf(start)) <= 0) return "month_limit";
  if (daysBetween(madeOn, start) > PAUSE_MAX_YEARS_AHEAD * 366) return "too_far_ahead";
  return null;
}

export function addPause(draft, { id, start, end }) {
  writeRow(draft, "pauses", id, { id, start, end });
  for (const date of datesFrom(start, end)) {
    raiseFlag(draft, date, PAUSED);
    refundRepair(draft, date);
  }
}

/** Moves a pause's end back to `end`. A pause that is gone, or already that short, is left alone. */
export function cutPause(draft, pauseId, end) {
  const pause = draft.pauses.get(pauseId);
  if (!pause || pause.end <= end) return;
  const emptied = end < pause.start;
  for (const date of datesFrom(emptied ? pause.start : shiftDate(end, 1), pause.end)) lowerFlag(draft, date, PAUSED);
  writeRow(draft, "pauses", pauseId, emptied ? null : { ...pause, end });
}
