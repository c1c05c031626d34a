import { APP_NAME } from "../constants/app";
import { CHARITY_PICKS } from "../constants/limits";
import { useClient, useLedger, useSettings, useToday } from "../context/client";
import { toast } from "../context/messages";
import { shareText } from "../platform/sharing";
import { monthOf } from "../utils/dates";
import { FORMS } from "../utils/fields";
import { useChanges } from "./useChanges";
import { useForm } from "./useForm";
import { useServerPage } from "./useServerPage";
import { useTask } from "./useTask";

/** A form that changes the profile on the server, after which a sync brings the result to this device. */
function useProfileForm(rules, method, path) {
  const client = useClient();
  return useForm(rules, async (values) => {
    const result = await client.call(method, path, values);
    await client.sync();
    return result;
  });
}

export const useUsernameClaim = () => useProfileForm(FORMS.username, "PUT", "/account/username");

export function useInvite() {
  const { referralCode, referralRewards, hasActed } = useLedger().profile;
  const remote = useServerPage("/referrals");
  const form = useProfileForm(FORMS.referral, "POST", "/referrals");

  async function share() {
    const invitation = `Join me on ${APP_NAME}: one kind act a day. Use my code ${referralCode} and we both earn a repair token.`;
    const said = await shareText(invitation).catch(() => `Sharing didn't work. Your code is ${referralCode}.`);
    if (said) toast(said);
  }

  return { referralCode, referralRewards, remote, form, share, canEnterCode: !hasActed && !remote.page?.own };
}

export function useCharity() {
  const client = useClient();
  const changes = useChanges();
  const { adsOptIn } = useSettings();
  const remote = useServerPage("/charities");
  const { month, chosen = [] } = remote.page ?? {};
  const thisMonth = monthOf(useToday());

  const choice = useTask(async (charityIds) => {
    // The server takes a choice only once it knows that ads are on.
    if (client.state.getState().pending.length > 0) await client.sync();
    const result = await client.call("PUT", "/charities/choice", { month, charityIds });
    await client.fetchAndKeep("/charities");
    return result;
  });

  function toggleCharity(id) {
    if (chosen.includes(id)) choice.run(chosen.filter((other) => other !== id));
    else if (chosen.length < CHARITY_PICKS) choice.run([...chosen, id]);
    else toast(`You can pick up to ${CHARITY_PICKS}. Untick one first.`);
  }

  return {
    adsOptIn,
    setAdsOptIn: (value) => changes.changeSettings({ adsOptIn: value }),
    remote,
    locked: month < thisMonth,
    choice,
    toggleCharity,
  };
}
