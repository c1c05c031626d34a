import { datesFrom, shiftDate } from "../dates.js";
import { dateIn } from "../zones.js";
import { raiseFlag } from "./draft.js";
import { TRAVEL } from "./marks.js";

/** Field by field, the change made later wins. On equal instants, the one applied later does. */
export function mergeSettings({ profile }, { values, at }) {
  for (const [field, value] of Object.entries(values)) {
    if (at < (profile.stamps[field] ?? 0)) continue;
    profile.settings = { ...profile.settings, [field]: value };
    profile.stamps = { ...profile.stamps, [field]: at };
  }
}

/** Dates that the move closes early or skips become travel days, whether or not this change decides the zone. */
export function changeZone(draft, { timezone, at }) {
  const left = dateIn(at, draft.profile.settings.timezone);
  for (const date of datesFrom(left, shiftDate(dateIn(at, timezone), -1))) raiseFlag(draft, date, TRAVEL);
  mergeSettings(draft, { values: { timezone }, at });
}
