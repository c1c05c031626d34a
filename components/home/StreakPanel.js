import { router } from "expo-router";
import { View } from "react-native";
import { themedStyles } from "../../context/theme";
import { useStreak } from "../../hooks/useStreak";
import { useSyncStatus } from "../../hooks/useSync";
import { SPACE } from "../../src/design";
import { longDate, weekdayName } from "../../utils/calendar";
import { STATE_NAMES } from "../../utils/dayWords";
import { DayDot } from "../streak/DayMarks";
import { Column, Icon, Line, Tap, Words } from "../ui";

const TODAY = { open: "Not done yet today", done: "Done today", paused: "Paused today", repaired: "Repaired today" };

function syncSummary({ waiting, problem }) {
  if (waiting > 0) return [problem ? "offline" : "pending", `${waiting} pending`];
  if (!problem) return ["synced", "Synced"];
  return ["offline", problem.code === "unreachable" ? "Offline" : "Not syncing"];
}

function SyncBadge() {
  const styles = useStyles();
  const [icon, text] = syncSummary(useSyncStatus());
  return (
    <Tap aria-label={`Sync: ${text}`} onPress={() => router.navigate("/sync")} style={styles.badge}>
      <Icon name={icon} size={16} tone="muted" />
      <Words kind="small" tone="muted">
        {text}
      </Words>
    </Tap>
  );
}

function WeekDay({ date, state, isToday }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${longDate(date)}: ${STATE_NAMES[state]}`} style={styles.day}>
      <DayDot state={state} ringed={isToday} />
      <Words kind="eyebrow" tone={isToday ? "text" : "muted"}>
        {weekdayName(date)[0]}
      </Words>
    </View>
  );
}

export function StreakPanel() {
  const styles = useStyles();
  const { today, current, best, week } = useStreak();
  return (
    <Column gap="sm" style={styles.panel}>
      <Line spread wrap gap="none">
        <Line accessible aria-live="polite" style={styles.count}>
          <Words kind="hero" testID="streak">
            {current}
          </Words>
          <Column gap="none" style={styles.count}>
            <Words kind="strong">day streak</Words>
            <Words kind="small" tone="muted">
              Best {best}
            </Words>
          </Column>
        </Line>
        <SyncBadge />
      </Line>
      <Words kind="label" testID="today-status">
        {TODAY[week.at(-1).state]}
      </Words>
      <Line spread gap="none">
        {week.map(({ date, state }) => (
          <WeekDay key={date} date={date} state={state} isToday={date === today} />
        ))}
      </Line>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: {
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  count: { flexShrink: 1 },
  badge: { flexDirection: "row", alignItems: "center", gap: 6 },
  day: { alignItems: "center", gap: 2 },
}));
