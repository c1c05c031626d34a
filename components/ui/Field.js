import { useId } from "react";
import { TextInput } from "react-native-paper";
import { themedStyles } from "../../context/theme";
import { RADIUS } from "../../src/design";
import { Column } from "./layout";
import { Words } from "./Words";

const EXACT = { autoCapitalize: "none", autoCorrect: false, spellCheck: false };

/** Keyboards and autofill hints, by what a field holds. */
const KINDS = {
  text: {},
  exact: EXACT,
  email: { ...EXACT, inputMode: "email", autoComplete: "email" },
  password: { ...EXACT, secureTextEntry: true, autoComplete: "current-password" },
  newPassword: { ...EXACT, secureTextEntry: true, autoComplete: "new-password" },
  capitals: { ...EXACT, autoCapitalize: "characters", autoComplete: "off" },
  time: { ...EXACT, keyboardType: "numbers-and-punctuation", autoComplete: "off" },
  search: { ...EXACT, inputMode: "search", enterKeyHint: "search" },
};

/** A labelled input, with its problem, or else its hint, right below it. */
export function Field({ label, labelHidden = false, kind = "text", hint, problem, ...input }) {
  const styles = useStyles();
  const noteId = useId();
  const note = problem ?? hint;
  return (
    <Column gap="xs">
      {!labelHidden && (
        <Words kind="label" aria-hidden>
          {label}
        </Words>
      )}
      <TextInput
        {...KINDS[kind]}
        {...input}
        mode="outlined"
        aria-label={label}
        aria-invalid={Boolean(problem)}
        aria-describedby={note ? noteId : undefined}
        error={Boolean(problem)}
        maxFontSizeMultiplier={0}
        style={styles.field}
        contentStyle={[styles.input, input.multiline && styles.tall]}
        outlineStyle={styles.outline}
      />
      {note && (
        <Words id={noteId} kind="small" tone={problem ? "danger" : "muted"} role={problem ? "alert" : undefined}>
          {note}
        </Words>
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ text }) => ({
  field: { fontSize: text.body.fontSize },
  input: { fontFamily: text.body.fontFamily, minWidth: 0 },
  tall: { minHeight: 112, paddingTop: 14, paddingBottom: 14 },
  outline: { borderRadius: RADIUS.tile },
}));
