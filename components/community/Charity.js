import { CHARITY_PICKS } from "../../constants/limits";
import { useCharity } from "../../hooks/useCommunity";
import { monthTitle } from "../../utils/calendar";
import { ServerPageStatus } from "../shell/ServerPageStatus";
import { ChoiceRow, Notice, Page, Part, Rows, ToggleRow, Trouble, Words } from "../ui";

const PRIVACY_NOTE =
  "No ad service is connected, so the banner is a placeholder and raises no money. Nothing about you goes to any advertiser.";

function guidance({ adsOptIn, locked }) {
  if (locked) return "This month has ended, so these choices are locked.";
  if (!adsOptIn) return "Turn on Ads for Charity to pick.";
  return `Pick up to ${CHARITY_PICKS}. Choices lock when the month ends. With none, your share is split evenly.`;
}

export function Charity() {
  const { adsOptIn, setAdsOptIn, remote, locked, choice, toggleCharity } = useCharity();
  const { page } = remote;
  return (
    <Page back title="Ads for Charity" subtitle="Off unless you turn it on.">
      <Rows>
        <ToggleRow
          title="Show ads for charity"
          detail="A banner at the foot of Home and Browse."
          value={adsOptIn}
          onChange={setAdsOptIn}
        />
      </Rows>
      <Notice icon="shield" text={PRIVACY_NOTE} />
      <ServerPageStatus remote={remote} name="this month's charities" />
      {page && (
        <Part caption={`Charities for ${monthTitle(page.month)}`}>
          <Words kind="small" tone="muted">
            {guidance({ adsOptIn, locked })}
          </Words>
          <Rows role="group" aria-label="Charities">
            {page.charities.map(({ id, name, example }) => (
              <ChoiceRow
                key={id}
                role="checkbox"
                title={name}
                detail={example ? "An example, not a real partner" : undefined}
                checked={page.chosen.includes(id)}
                disabled={!adsOptIn || locked || choice.busy}
                onPress={() => toggleCharity(id)}
              />
            ))}
          </Rows>
          <Trouble message={choice.problem?.message} />
        </Part>
      )}
    </Page>
  );
}
