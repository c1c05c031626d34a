import { loadAsync } from "expo-font";
import { FONT_FILES, byFace, familyOf } from "./fontFiles";

export const FONT_FAMILIES = byFace(familyOf);

export const loadFonts = () =>
  Promise.all(Object.entries(FONT_FILES).map(([face, file]) => loadAsync(familyOf(face), file)));
