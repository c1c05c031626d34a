import { useState } from "react";
import { Animated, Platform, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { themedStyles, useTheme } from "../../context/theme";
import { MOTION_MS, RADIUS, SPACE } from "../../src/design";
import { Icon } from "../ui";

const LOGS_AT = 88;

/** Swiping right past the tick calls `onSwipe`. `onDrag(true)` lets the card ignore the click that ends a mouse drag. */
export function SwipeToLog({ enabled, onSwipe, onDrag, children }) {
  const styles = useStyles();
  const { calm } = useTheme();
  const [shift] = useState(() => new Animated.Value(0));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(enabled)
    .activeOffsetX(16)
    .failOffsetY([-14, 14])
    .onStart(() => onDrag(true))
    .onUpdate(({ translationX }) => shift.setValue(Math.max(0, Math.min(translationX, LOGS_AT * 1.3))))
    .onEnd(({ translationX }, completed) => {
      if (completed && translationX >= LOGS_AT) onSwipe();
      const back = { toValue: 0, duration: calm ? 0 : MOTION_MS, useNativeDriver: Platform.OS !== "web" };
      Animated.timing(shift, back).start(() => setTimeout(onDrag, 0, false));
    });

  return (
    <View>
      <View style={styles.behind}>
        <Icon name="check" tone="onFill" size={24} bold />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX: shift }] }}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  behind: {
    position: "absolute",
    top: 2,
    bottom: 2,
    left: 2,
    width: "50%",
    justifyContent: "center",
    paddingLeft: SPACE.xl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accent,
  },
}));
