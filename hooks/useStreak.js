import { useEffect, useState } from "react";
import { MILESTONE_TOKEN_CAP } from "../constants/streak";
import { useClient, useLedger, useToday } from "../context/client";
import { ask } from "../context/messages";
import { dateRange, shiftMonth } from "../utils/calendar";
import { datesFrom, monthOf, shiftDate } from "../utils/dates";
import { dayReason } from "../utils/dayWords";
import { pauseRefusal, pauseStatus, pausesLeftIn } from "../utils/rules/pauses";
import { repairOffer, repairRefusal, streakAfterRepairs } from "../utils/rules/repairs";
import { currentStreak, dayState, daysToMilestone } from "../utils/rules/streak";
import { countOf, dayAndMonth } from "../utils/wording";
import { useChanges } from "./useChanges";

export function useStreak() {
  const ledger = useLedger();
  const today = useToday();
  return {
    today,
    current: currentStreak(ledger.years, today),
    best: ledger.profile.best,
    week: datesFrom(shiftDate(today, -6), today).map((date) => ({ date, state: dayState(ledger, date, today) })),
  };
}

export function useTokens() {
  const ledger = useLedger();
  const today = useToday();
  const { tokens } = ledger.profile;
  return { tokens, daysToNext: tokens < MILESTONE_TOKEN_CAP ? daysToMilestone(ledger, today) : null };
}

/** The repairs that would bring a streak back, or null. */
export function useRepairOffer() {
  const changes = useChanges();
  const offer = repairOffer(useLedger(), useToday());
  async function accept() {
    const agreed = await ask({
      title: `Repair ${offer.dates.map(dayAndMonth).join(" and ")}?`,
      body: `This uses ${countOf(offer.dates.length, "token")}. Your streak will be ${countOf(offer.streak, "day")}.`,
      yes: offer.dates.length === 1 ? "Use repair token" : "Use repair tokens",
    });
    // Oldest first: if midnight has closed its window, no token goes on a repair that would join nothing.
    for (const date of agreed ? offer.dates : []) if (!(await changes.repair(date))) return;
  }
  return offer && { ...offer, accept };
}

/** The month on show. Until the member turns the page it follows today, over midnight too. */
export function useMonth() {
  const thisMonth = monthOf(useToday());
  const [turnedTo, setTurnedTo] = useState(null);
  const month = turnedTo ?? thisMonth;
  function turn(count) {
    const next = shiftMonth(month, count);
    setTurnedTo(next === thisMonth ? null : next);
  }
  return { month, thisMonth, turn };
}

export function useDay(date) {
  const client = useClient();
  const ledger = useLedger();
  const today = useToday();
  const [completions, setCompletions] = useState([]);
  useEffect(() => {
    // "failed" draws a message in place of the list.
    client.completionsBetween(date, date).then(setCompletions, () => setCompletions("failed"));
  }, [client, date, ledger]);

  const refusal = repairRefusal(ledger, { date, madeOn: today });
  const repairable = refusal === null || refusal === "no_tokens";
  return {
    state: dayState(ledger, date, today),
    reason: dayReason(ledger, date, today),
    completions,
    repair: repairable && { tokens: ledger.profile.tokens, streak: streakAfterRepairs(ledger, [date], today) },
  };
}

export function usePauses() {
  const changes = useChanges();
  const ledger = useLedger();
  const today = useToday();

  async function end(pause) {
    const scheduled = pause.status === "scheduled";
    const agreed = await ask({
      title: scheduled ? "Cancel this pause?" : "End this pause early?",
      body: scheduled
        ? `${dateRange(pause)} will no longer be paused.`
        : "Today stays paused. From tomorrow, your streak needs a kind act each day.",
      yes: scheduled ? "Yes, cancel it" : "Yes, end it",
      no: "Keep the pause",
    });
    if (agreed) await changes.endPause(pause.id);
  }

  const upcoming = [...ledger.pauses.values()]
    .map((pause) => ({ ...pause, status: pauseStatus(pause, today) }))
    .filter(({ status }) => status !== "ended")
    .sort((a, b) => (a.start < b.start ? -1 : 1));
  return { upcoming, end, leftIn: (month) => pausesLeftIn(ledger, month) };
}

/** The first tap picks a one-day pause, the second its end, and a third starts over. */
export function usePausePicker() {
  const changes = useChanges();
  const ledger = useLedger();
  const today = useToday();
  const [picked, setPicked] = useState(null);

  const allowed = (start, end) => pauseRefusal(ledger, { start, end, madeOn: today }) === null;
  // Midnight, or a pause from another device, can overtake what was picked.
  const range = picked && allowed(picked.start, picked.end) ? picked : null;
  const extending = (date) => range !== null && !range.settled && date >= range.start;

  return {
    range,
    stateOf: (date) => dayState(ledger, date, today),
    canPick: (date) => allowed(extending(date) ? range.start : date, date),
    pick: (date) => setPicked(extending(date) ? { ...range, end: date, settled: true } : { start: date, end: date }),
    clear: () => setPicked(null),
    save: () => changes.pause(range?.start, range?.end),
  };
}
