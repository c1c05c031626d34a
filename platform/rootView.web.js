// Nothing on the web needs Gesture Handler, which is a tenth of the download.
export { View as RootView } from "react-native";
