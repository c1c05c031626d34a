import { router } from "expo-router";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../context/theme";
import { PAGE_WIDTH, SPACE } from "../../src/design";
import { RoundButton } from "./Button";
import { Column, Line } from "./layout";
import { Words } from "./Words";

/** A screen opened by its address has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

function Heading({ eyebrow, title, subtitle, accessory }) {
  return (
    <Line>
      <Column gap="none" grow>
        {eyebrow && (
          <Words kind="eyebrow" tone="muted">
            {eyebrow}
          </Words>
        )}
        <Words kind="title" level={1}>
          {title}
        </Words>
        {subtitle && <Words tone="muted">{subtitle}</Words>}
      </Column>
      {accessory}
    </Line>
  );
}

/**
 * The frame of every screen. `tab` leaves the bottom inset to the tab bar, `back` adds a back button, `list` is for
 * children that scroll by themselves, and `foot` stays below what scrolls.
 */
export function Page({ tab = false, back = false, list = false, foot, children, ...heading }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clear = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const content = (
    <View style={[styles.column, list ? styles.listing : styles.content]}>
      <Heading {...heading} />
      {children}
    </View>
  );
  return (
    <View role="main" style={[styles.page, clear, !tab && { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {back && (
          <Line style={[styles.column, styles.bar]}>
            <RoundButton icon="back" label="Back" onPress={goBack} />
          </Line>
        )}
        {list ? (
          content
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
            {content}
          </ScrollView>
        )}
        {foot && <View style={styles.column}>{foot}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: PAGE_WIDTH, alignSelf: "center", paddingHorizontal: SPACE.gutter },
  bar: { paddingTop: SPACE.md },
  content: { gap: SPACE.lg, paddingTop: SPACE.lg, paddingBottom: SPACE.xl },
  listing: { flex: 1, gap: SPACE.md, paddingTop: SPACE.lg },
}));
