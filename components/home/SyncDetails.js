import { useLedger } from "../../context/client";
import { actOrStandIn, useLibrary } from "../../hooks/useActs";
import { useMomentWords, useSessionExpired, useSyncDetails } from "../../hooks/useSync";
import { changeName, countOf, rollbackWords } from "../../utils/wording";
import { SignInAgain } from "../account/SignIn";
import { Note } from "../acts/Note";
import { Button, Card, Notice, Page, Part, Row, Rows, Words } from "../ui";

const LISTED = 30;

function Rollback({ rollback: { id, change, code }, logAgain, dismiss }) {
  const { title, body } = rollbackWords(change, code);
  return (
    <Card>
      <Words kind="strong">{title}</Words>
      <Words tone="muted">{body}</Words>
      {change.note && <Note text={change.note} />}
      {change.type === "log" && <Button label="Log it again" onPress={() => logAgain(change)} />}
      <Button
        kind="plain"
        label={change.note ? "Dismiss, and discard the note" : "Dismiss"}
        onPress={() => dismiss(id)}
      />
    </Card>
  );
}

function Pending({ changes }) {
  const acts = useLibrary();
  return (
    <Part caption={`${countOf(changes.length, "change")} pending`}>
      <Rows>
        {changes.slice(0, LISTED).map((change) => (
          <Row
            key={change.id}
            title={changeName(change)}
            detail={change.actId && actOrStandIn(acts, change.actId).title}
          />
        ))}
        {changes.length > LISTED && <Row title={`And ${changes.length - LISTED} more`} />}
      </Rows>
    </Part>
  );
}

export function SyncDetails() {
  const { pending, problem, syncing, syncedAt, rollbacks, retry, ...actions } = useSyncDetails();
  const { email } = useLedger().profile;
  const expired = useSessionExpired();
  const inWords = useMomentWords();
  return (
    <Page back title="Sync" subtitle={`Last synced ${inWords(syncedAt)}`}>
      {problem && <Notice icon="offline" text={`${problem.message} What you log is safe on this device meanwhile.`} />}
      {!problem && pending.length === 0 && <Notice icon="synced" text="Everything is synced." />}
      {expired ? (
        <SignInAgain email={email} />
      ) : (
        <Button
          kind={problem ? "main" : "plain"}
          label={problem ? "Retry" : "Sync now"}
          busy={syncing}
          onPress={retry}
        />
      )}
      {pending.length > 0 && <Pending changes={pending} />}
      {rollbacks.length > 0 && (
        <Part caption="Rolled back">
          {rollbacks.slice(0, LISTED).map((rollback) => (
            <Rollback key={rollback.id} rollback={rollback} {...actions} />
          ))}
        </Part>
      )}
    </Page>
  );
}
