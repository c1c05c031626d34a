import { Redirect } from "expo-router";
import { APP_NAME } from "../../constants/app";
import { useClient, useClientState } from "../../context/client";
import { useSignOut } from "../../hooks/useAccount";
import { Onboarding } from "../account/Onboarding";
import { Button, Page, Trouble, Waiting, Words } from "../ui";
import { Screens } from "./Screens";

/** Between signing in and the first sync, when there is nothing on the device to show. */
function FirstSync() {
  const client = useClient();
  const problem = useClientState((state) => state.syncProblem);
  const syncing = useClientState((state) => state.syncing);
  const setAside = useClientState((state) => state.kept.fileSetAside);
  const signOut = useSignOut();
  return (
    <Page eyebrow={APP_NAME} title="Fetching your history">
      {setAside && <Words tone="muted">What was saved here couldn’t be opened, so it was set aside.</Words>}
      {problem ? (
        <>
          <Trouble message={problem.message} />
          <Button label="Try again" busy={syncing} onPress={client.sync} />
          <Button kind="plain" label="Sign out" onPress={signOut.run} />
        </>
      ) : (
        <Waiting label="Fetching your history" />
      )}
    </Page>
  );
}

function stageOf({ session, ledger, today }) {
  if (!session) return "signedOut";
  if (!ledger || !today) return "firstSync";
  return ledger.profile.settings.onboarded ? "ready" : "onboarding";
}

/** Every screen below this one has a member, and goes away in the same moment that they do. */
export function MemberGate() {
  const stage = useClientState(stageOf);
  if (stage === "signedOut") return <Redirect href="/sign-in" />;
  if (stage === "firstSync") return <FirstSync />;
  return stage === "onboarding" ? <Onboarding /> : <Screens />;
}
