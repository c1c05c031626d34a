import { router } from "expo-router";
import { APP_NAME } from "../../constants/app";
import { useClientState, useToday } from "../../context/client";
import { themedStyles } from "../../context/theme";
import { useOtherActsDone, useSuggestions } from "../../hooks/useActs";
import { useUnreadCount } from "../../hooks/useInbox";
import { useReminders } from "../../hooks/useReminders";
import { SPACE } from "../../src/design";
import { longDate } from "../../utils/calendar";
import { quoteOfDay } from "../../utils/suggestions";
import { ActCard } from "../acts/ActCard";
import { AdSlot } from "../community/AdSlot";
import { Button, Card, Line, Page, Part, RoundButton, ToggleRow, Words } from "../ui";
import { HomeNotices } from "./HomeNotices";
import { StreakPanel } from "./StreakPanel";

function Bell() {
  const unread = useUnreadCount();
  return (
    <RoundButton
      icon="bell"
      label={unread > 0 ? `Notifications, ${unread} unread` : "Notifications"}
      marked={unread > 0}
      onPress={() => router.navigate("/notifications")}
    />
  );
}

const cardsOf = (acts) => acts.map((act) => <ActCard key={act.id} act={act} />);

function TodaysActs() {
  const suggested = useSuggestions();
  const others = useOtherActsDone(suggested);
  return (
    <>
      <Part caption="Ideas for today">
        {cardsOf(suggested)}
        {suggested.length === 0 && <Words tone="muted">Your categories have no acts just now. Try Browse.</Words>}
      </Part>
      {others.length > 0 && <Part caption="Also done today">{cardsOf(others)}</Part>}
    </>
  );
}

function DailyQuote() {
  const styles = useStyles();
  const quote = quoteOfDay(
    useClientState((state) => state.quotes),
    useToday(),
  );
  if (!quote) return null;
  return (
    <Card testID="quote" style={styles.quote}>
      <Words>“{quote.text}”</Words>
      <Words kind="label" tone="muted">
        {quote.attribution}
      </Words>
    </Card>
  );
}

function ReminderSummary() {
  const styles = useStyles();
  const { on, summary, toggle } = useReminders();
  return (
    <Card padded={false}>
      <Line gap="none" style={styles.reminder}>
        <ToggleRow title="Reminders" detail={summary} value={on} onChange={toggle} style={styles.toggle} />
        <Button kind="link" label="Edit" aria-label="Edit reminders" onPress={() => router.navigate("/reminders")} />
      </Line>
    </Card>
  );
}

export function Home() {
  return (
    <Page tab title={APP_NAME} subtitle={longDate(useToday())} accessory={<Bell />} foot={<AdSlot />}>
      <StreakPanel />
      <HomeNotices />
      <TodaysActs />
      <DailyQuote />
      <ReminderSummary />
    </Page>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  quote: { gap: SPACE.xs, borderWidth: 0, backgroundColor: colors.sunken },
  reminder: { paddingRight: SPACE.xs },
  toggle: { flex: 1, paddingRight: SPACE.xs },
}));
