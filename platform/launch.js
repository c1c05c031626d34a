import "expo-router/entry";
import { preventAutoHideAsync } from "expo-splash-screen";
import { boot } from "./boot";

preventAutoHideAsync();
boot();
