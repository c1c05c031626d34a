import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import { USERNAME_MAX, USERNAME_MIN } from "../../constants/limits";
import { useClientState } from "../../context/client";
import { themedStyles } from "../../context/theme";
import { useUsernameClaim } from "../../hooks/useCommunity";
import { useServerPage } from "../../hooks/useServerPage";
import { useMomentWords } from "../../hooks/useSync";
import { useTask } from "../../hooks/useTask";
import { RADIUS, SPACE } from "../../src/design";
import { countOf } from "../../utils/wording";
import { ServerPageStatus } from "../shell/ServerPageStatus";
import { Button, Field, Icon, Line, Page, RoundButton, Row, Trouble, Words } from "../ui";

function Claim() {
  const form = useUsernameClaim();
  return (
    <Page tab title="Leaderboard" subtitle="Claim a username to join.">
      <Words>
        Other members will see your username and your streaks, and nothing else. A username can’t be changed later.
      </Words>
      <Field
        label="Username"
        kind="exact"
        hint={`${USERNAME_MIN} to ${USERNAME_MAX} letters, digits or underscores.`}
        {...form.field("username")}
      />
      <Trouble message={form.problem} />
      <Button label="Claim username" busy={form.busy} onPress={form.submit} />
    </Page>
  );
}

function Place({ entry: { rank, username, streak, best }, pinned = false }) {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="group"
      aria-label={`${pinned ? "You: rank" : "Rank"} ${rank}, ${username}, streak of ${countOf(streak, "day")}, best ${best}`}
      title={username}
      detail={pinned ? `You · Best ${best}` : `Best ${best}`}
      before={
        <Words kind="label" tone="muted" style={styles.rank}>
          {rank}
        </Words>
      }
      after={
        <Line gap="xs">
          <Icon name="flame" size={16} tone="accent" filled />
          <Words kind="heading">{streak}</Words>
        </Line>
      }
      style={pinned ? styles.pinned : styles.place}
    />
  );
}

const drawPlace = ({ item }) => <Place entry={item} />;

function Ranking() {
  const styles = useStyles();
  const remote = useServerPage("/leaderboard");
  const pull = useTask(remote.reload);
  const inWords = useMomentWords();
  const { page } = remote;
  return (
    <Page
      tab
      list
      title="Leaderboard"
      subtitle={page && !remote.problem ? `Updated ${inWords(page.fetchedAt)}` : "By current streak"}
      accessory={<RoundButton icon="refresh" label="Refresh" onPress={pull.run} />}
      foot={page && <Place entry={page.own} pinned />}
    >
      <ServerPageStatus remote={remote} name="the leaderboard" />
      {page && (
        <View style={styles.list}>
          <FlashList
            data={page.top}
            renderItem={drawPlace}
            refreshing={pull.busy}
            onRefresh={pull.run}
            maintainVisibleContentPosition={{ disabled: true }}
            tabIndex={0}
          />
        </View>
      )}
    </Page>
  );
}

export function Leaderboard() {
  const claimed = useClientState((state) => Boolean(state.ledger?.profile.username));
  return claimed ? <Ranking /> : <Claim />;
}

const useStyles = themedStyles(({ colors }) => ({
  list: { flex: 1 },
  rank: { minWidth: 24 },
  place: { paddingHorizontal: SPACE.md, borderTopWidth: 1, borderTopColor: colors.line },
  pinned: {
    marginVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.tint,
  },
}));
