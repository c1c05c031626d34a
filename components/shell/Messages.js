import { Snackbar } from "react-native-paper";
import { useStore } from "zustand";
import { hideToast, messages } from "../../context/messages";
import { themedStyles } from "../../context/theme";
import { PAGE_WIDTH, RADIUS } from "../../src/design";
import { Button, Line, Sheet, Tap, Words } from "../ui";

/** Long enough to read: a few seconds, and more for each word. */
const readingTime = (text) => 3000 + text.length * 60;

function Toast({ text, action }) {
  const styles = useStyles();
  function act() {
    hideToast();
    action?.onPress();
  }
  return (
    <Snackbar
      visible
      duration={readingTime(text)}
      onDismiss={hideToast}
      wrapperStyle={styles.place}
      style={styles.toast}
    >
      <Line>
        <Words kind="small" tone="onFill" role="alert" style={styles.text}>
          {text}
        </Words>
        {action && (
          <Tap onPress={act} style={styles.action}>
            <Words kind="label" tone="onFill">
              {action.label}
            </Words>
          </Tap>
        )}
      </Line>
    </Snackbar>
  );
}

function Question({ title, body, yes, no = "Not now", danger, answer }) {
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      <Words>{body}</Words>
      <Button kind={danger ? "danger" : "main"} label={yes} onPress={() => answer(true)} />
      <Button kind="plain" label={no} onPress={() => answer(false)} />
    </Sheet>
  );
}

export function Messages() {
  const { toast, question } = useStore(messages);
  return (
    <>
      {toast && <Toast key={toast.text} {...toast} />}
      {question && <Question {...question} />}
    </>
  );
}

const useStyles = themedStyles(() => ({
  // Above the tab bar.
  place: { bottom: 64, maxWidth: PAGE_WIDTH, alignSelf: "center" },
  toast: { borderRadius: RADIUS.tile },
  text: { flex: 1 },
  action: { justifyContent: "center" },
}));
