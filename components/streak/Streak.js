import { router } from "expo-router";
import { useState } from "react";
import { MILESTONE_TOKEN_CAP } from "../../constants/streak";
import { useLedger } from "../../context/client";
import { themedStyles } from "../../context/theme";
import { useMonth, usePauses, useStreak, useTokens } from "../../hooks/useStreak";
import { SPACE } from "../../src/design";
import { dateRange } from "../../utils/calendar";
import { monthOf, shiftDate } from "../../utils/dates";
import { STATE_NAMES } from "../../utils/dayWords";
import { dayState } from "../../utils/rules/streak";
import { countOf } from "../../utils/wording";
import { Button, Card, Column, Line, Page, Part, Words } from "../ui";
import { DayDot } from "./DayMarks";
import { DaySheet } from "./DaySheet";
import { MonthGrid } from "./MonthGrid";

const LEGEND = ["done", "repaired", "paused", "missed", "future", "open"];

function Figure({ name, value }) {
  const styles = useStyles();
  return (
    <Column accessible gap="none" style={styles.figure}>
      <Words kind="title" testID={`figure-${name.toLowerCase()}`}>
        {value}
      </Words>
      <Words kind="small" tone="muted">
        {name}
      </Words>
    </Column>
  );
}

function Legend() {
  const styles = useStyles();
  return (
    <Line wrap gap="none" role="group" aria-label="Legend">
      {LEGEND.map((state) => (
        <Line key={state} gap="xs" style={styles.key}>
          <DayDot state={state} ringed={state === "open"} />
          <Words kind="small" tone="muted">
            {state === "open" ? "Today" : STATE_NAMES[state]}
          </Words>
        </Line>
      ))}
    </Line>
  );
}

function Pauses({ today }) {
  const { upcoming, end, leftIn } = usePauses();
  return (
    <Part caption={`${countOf(leftIn(monthOf(today)), "pause")} left this month`}>
      {upcoming.map((pause) => (
        <Card key={pause.id}>
          <Words kind="strong">
            {pause.status === "active" ? "Paused" : "Pause scheduled"}: {dateRange(pause)}
          </Words>
          {pause.end > today && (
            <Button
              kind="plain"
              label={pause.status === "active" ? "End pause early" : "Cancel pause"}
              onPress={() => end(pause)}
            />
          )}
        </Card>
      ))}
      <Button kind="plain" label="Pause streak" onPress={() => router.navigate("/pause")} />
    </Part>
  );
}

export function Streak() {
  const styles = useStyles();
  const ledger = useLedger();
  const { today, current, best } = useStreak();
  const { tokens, daysToNext } = useTokens();
  const { month, turn } = useMonth();
  const [opened, setOpened] = useState(null);
  // Travel west on the day of joining can put an act before it.
  const { joinDate } = ledger.profile;
  const firstMonth = monthOf(shiftDate(joinDate, -2));

  function describe(date) {
    const state = dayState(ledger, date, today);
    return { state, words: STATE_NAMES[state] };
  }

  const nextToken = daysToNext
    ? `Next token in ${countOf(daysToNext, "day")}`
    : `Milestones pay up to ${MILESTONE_TOKEN_CAP} tokens`;
  return (
    <Page tab title="Streak" subtitle={nextToken}>
      <Line wrap style={styles.figures}>
        <Figure name="Current" value={current} />
        <Figure name="Best" value={best} />
        <Figure name="Tokens" value={tokens} />
      </Line>
      <MonthGrid month={month} firstMonth={firstMonth} turn={turn} describe={describe} onPress={setOpened}>
        <Legend />
      </MonthGrid>
      <Pauses today={today} />
      {opened && <DaySheet date={opened} onClose={() => setOpened(null)} />}
    </Page>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  figures: { paddingVertical: SPACE.sm, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.line },
  figure: { flexGrow: 1, minWidth: "28%" },
  key: { minWidth: "33%", paddingRight: SPACE.xs },
}));
