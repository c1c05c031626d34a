import { actOrStandIn, useLibrary } from "../../hooks/useActs";
import { useChanges } from "../../hooks/useChanges";
import { useDay } from "../../hooks/useStreak";
import { longDate } from "../../utils/calendar";
import { STATE_NAMES } from "../../utils/dayWords";
import { countOf } from "../../utils/wording";
import { Note } from "../acts/Note";
import { Button, Card, Line, Sheet, Trouble, Words } from "../ui";
import { DayDot } from "./DayMarks";

function Acts({ completions }) {
  const acts = useLibrary();
  if (completions === "failed")
    return <Trouble message="This day's acts couldn't be read. Close this and try again." />;
  return completions.map(({ id, actId, note }) => (
    <Card key={id}>
      <Words kind="strong">{actOrStandIn(acts, actId).title}</Words>
      {note && <Note text={note} />}
    </Card>
  ));
}

/** Why a day has its state, what was done on it, and its repair. */
export function DaySheet({ date, onClose }) {
  const changes = useChanges();
  const { state, reason, completions, repair } = useDay(date);

  // Closed first, so that a refusal's toast is not hidden behind it.
  function spendToken() {
    onClose();
    changes.repair(date);
  }

  return (
    <Sheet title={longDate(date)} onClose={onClose}>
      <Line gap="sm">
        <DayDot state={state} ringed={state === "open"} />
        <Words kind="strong">{STATE_NAMES[state]}</Words>
      </Line>
      <Words tone="muted">{reason}</Words>
      <Acts completions={completions} />
      {repair && (
        <>
          <Words kind="strong">
            {repair.tokens > 0
              ? `With a repair, your streak will be ${countOf(repair.streak, "day")}. You have ${countOf(repair.tokens, "token")}.`
              : "No tokens"}
          </Words>
          <Button label="Use repair token" disabled={repair.tokens === 0} onPress={spendToken} />
        </>
      )}
      <Button kind="plain" label="Close" onPress={onClose} />
    </Sheet>
  );
}
