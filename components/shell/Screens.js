import { Stack } from "expo-router";
import { themedStyles, useTheme } from "../../context/theme";

/** A stack whose screens draw their own headings. */
export function Screens() {
  const styles = useStyles();
  const { calm } = useTheme();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: styles.screen, animation: calm ? "none" : "default" }} />
  );
}

const useStyles = themedStyles(({ colors }) => ({ screen: { backgroundColor: colors.page } }));
