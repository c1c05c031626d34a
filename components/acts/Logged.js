import { useIsPending } from "../../hooks/useActs";
import { themedStyles } from "../../context/theme";
import { SPACE } from "../../src/design";
import { Button, Icon, Line, Words } from "../ui";

/** Whether a completion has reached the server, beside its Undo. */
export function Logged({ completion, title, onUndo }) {
  const styles = useStyles();
  const pending = useIsPending(completion.id);
  return (
    <Line gap="sm" style={styles.line}>
      <Icon name={pending ? "pending" : "synced"} size={16} tone="muted" />
      <Words kind="small" tone="muted" style={styles.status}>
        {pending ? "Done · Pending" : "Done · Synced"}
      </Words>
      <Button kind="link" label="Undo" aria-label={`Undo: ${title}`} onPress={() => onUndo(completion)} />
    </Line>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs, borderTopWidth: 1, borderTopColor: colors.line },
  status: { flex: 1 },
}));
