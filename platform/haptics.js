import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

export const tapOfSuccess = () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
