import { useLedger } from "../../context/client";
import { useAccount } from "../../hooks/useAccount";
import { useMomentWords } from "../../hooks/useSync";
import { countOf, dayAndMonth } from "../../utils/wording";
import { ServerPageStatus } from "../shell/ServerPageStatus";
import { Button, Field, Page, Part, Row, Rows, Trouble } from "../ui";
import { NEW_PASSWORD_HINT } from "./SignIn";

function Passkeys({ list, task }) {
  const inWords = useMomentWords();
  return (
    <Part caption="Passkeys">
      {list.length > 0 && (
        <Rows>
          {list.map(({ id, createdAt }) => (
            <Row
              key={id}
              title="Passkey"
              detail={`Added ${inWords(createdAt)}`}
              after={<Button kind="link" label="Remove" onPress={() => task.run(id)} />}
            />
          ))}
        </Rows>
      )}
      <Button kind="plain" label="Add a passkey" busy={task.busy} onPress={task.run} />
      <Trouble message={task.problem?.message} />
    </Part>
  );
}

export function Account() {
  const { email, username, joinDate, settings } = useLedger().profile;
  const { remote, password, passkeys, others } = useAccount();
  return (
    <Page back title="Account">
      <Rows>
        <Row title="Email" detail={email} />
        <Row title="Username" detail={username ?? "None yet. Claim one on the Leaderboard."} />
        <Row
          title="Time zone"
          detail={`${settings.timezone.replaceAll("_", " ")}. It follows your phone when you travel.`}
        />
        <Row title="Joined" detail={`${dayAndMonth(joinDate)}, ${joinDate.slice(0, 4)}`} />
      </Rows>
      <ServerPageStatus remote={remote} name="your passkeys and devices" />
      {remote.page && (
        <>
          <Passkeys list={remote.page.passkeys} task={passkeys} />
          <Part caption={`Signed in on ${countOf(remote.page.signedInDevices, "device")}`}>
            <Button kind="plain" label="Sign out other devices" busy={others.busy} onPress={others.run} />
            <Trouble message={others.problem?.message} />
          </Part>
        </>
      )}
      <Part caption="Password">
        <Field label="Current password" kind="password" {...password.field("password")} />
        <Field label="New password" kind="newPassword" hint={NEW_PASSWORD_HINT} {...password.field("newPassword")} />
        <Trouble message={password.problem} />
        <Button label="Change password" busy={password.busy} onPress={password.submit} />
      </Part>
    </Page>
  );
}
