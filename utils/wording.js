import { REFUSALS } from "../constants/refusals.js";
import { isWellFormed } from "./rules/shapes.js";

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;

const MONTH_NAMES = "January February March April May June July August September October November December".split(" ");

export const monthName = (date) => MONTH_NAMES[Number(date.slice(5, 7)) - 1];

/** "January 6" */
export const dayAndMonth = (date) => `${monthName(date)} ${Number(date.slice(8))}`;

const CHANGE_NAMES = {
  log: ({ madeOn }) => `Kind act on ${dayAndMonth(madeOn)}`,
  undo: ({ madeOn }) => `Undo on ${dayAndMonth(madeOn)}`,
  repair: ({ date }) => `Repair of ${dayAndMonth(date)}`,
  pause: ({ start }) => `Pause from ${dayAndMonth(start)}`,
  endPause: () => "End of a pause",
  zone: () => "Time zone change",
  settings: () => "Settings change",
  read: () => "Notifications marked read",
};

export const changeName = (change) => (isWellFormed(change) ? CHANGE_NAMES[change.type](change) : "A change");

/** The toast, the notification and the Sync screen all say this about a change that the server refused. */
export const rollbackWords = (change, code) => ({
  title: `${changeName(change)} was rolled back`,
  body: REFUSALS[code] ?? "The server didn't accept it.",
});
