import { useInvite } from "../../hooks/useCommunity";
import { countOf } from "../../utils/wording";
import { ServerPageStatus } from "../shell/ServerPageStatus";
import { Button, Card, Field, Notice, Page, Part, Row, Rows, Tile, Trouble, Words } from "../ui";

const STATUSES = { joined: "Joined. No first act yet.", rewarded: "Rewarded. You both earned a token." };

export function Invite() {
  const { referralCode, referralRewards, remote, form, share, canEnterCode } = useInvite();
  const friends = remote.page?.friends;
  return (
    <Page back title="Invite friends" subtitle="When a friend logs their first act, you both earn a repair token.">
      <Card>
        <Words kind="eyebrow" tone="muted" centered>
          Your code
        </Words>
        <Words kind="title" centered selectable testID="referral-code">
          {referralCode}
        </Words>
        <Button label="Share my code" onPress={share} />
      </Card>
      <Rows>
        <Row title="Rewards earned" detail={countOf(referralRewards, "token")} before={<Tile icon="gift" />} />
      </Rows>
      <Part caption="Your referrals">
        <ServerPageStatus remote={remote} name="your referrals" />
        {friends?.length === 0 && <Words tone="muted">No one has joined with your code yet.</Words>}
        {friends?.length > 0 && (
          <Rows>
            {friends.map(({ username, state }, index) => (
              <Row key={index} title={username ?? "A friend"} detail={STATUSES[state]} />
            ))}
          </Rows>
        )}
      </Part>
      {remote.page?.own === "joined" && (
        <Notice icon="gift" text="You joined with a friend's code. Your first act earns you both a token." />
      )}
      {canEnterCode && (
        <Part caption="Were you invited?">
          <Field
            label="Your friend's code"
            kind="capitals"
            hint="Enter it before your first kind act."
            {...form.field("referralCode")}
          />
          <Trouble message={form.problem} />
          <Button kind="plain" label="Use code" busy={form.busy} onPress={form.submit} />
        </Part>
      )}
    </Page>
  );
}
