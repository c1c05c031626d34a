import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { themedStyles } from "../../context/theme";
import { RADIUS, SPACE } from "../../src/design";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Column, Line, Tile } from "./layout";
import { Words } from "./Words";

/** A line or two that the member should know, with at most one `action`: `{ label, onPress }`. */
export function Notice({ text, icon = "info", action }) {
  const styles = useStyles();
  return (
    <Line gap="none" wrap style={styles.notice}>
      <Line role="status" style={styles.message}>
        <View>
          <Icon name={icon} tone="accent" />
        </View>
        <Words kind="small" style={styles.fill}>
          {text}
        </Words>
      </Line>
      {action && <Button kind="link" {...action} />}
    </Line>
  );
}

/** Why something failed. Draws nothing without a message. */
export function Trouble({ message }) {
  if (!message) return null;
  return (
    <Words kind="small" tone="danger" role="alert">
      {message}
    </Words>
  );
}

/** Stands where content would be, and says what to do next. */
export function Blank({ icon, title, text, action }) {
  const styles = useStyles();
  return (
    <Column style={styles.blank}>
      <Tile icon={icon} />
      <Words kind="heading" centered>
        {title}
      </Words>
      <Words tone="muted" centered>
        {text}
      </Words>
      {action && <Button kind="plain" {...action} />}
    </Column>
  );
}

export function Waiting({ label }) {
  const styles = useStyles();
  return <ActivityIndicator aria-label={label} style={styles.blank} />;
}

const useStyles = themedStyles(({ colors }) => ({
  notice: { justifyContent: "flex-end", borderRadius: RADIUS.card, backgroundColor: colors.tint },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 230, padding: SPACE.md },
  fill: { flex: 1 },
  blank: { alignItems: "center", paddingVertical: SPACE.xxl },
}));
