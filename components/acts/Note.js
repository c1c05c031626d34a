import { themedStyles } from "../../context/theme";
import { SPACE } from "../../src/design";
import { Words } from "../ui";

/** A member's own words, in the direction of their script. */
export function Note({ text, inset = false }) {
  const styles = useStyles();
  return (
    <Words selectable dir="auto" testID="note" style={inset && styles.inset}>
      {text}
    </Words>
  );
}

const useStyles = themedStyles(() => ({ inset: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md } }));
