import { FONT_FILES, byFace, familyOf } from "./fontFiles";

export const FONT_FAMILIES = byFace((face) => `${familyOf(face)}, system-ui, sans-serif`);

/** expo-font would write a style element, which the content security policy forbids. Text does not wait for these. */
export async function loadFonts() {
  for (const [face, url] of Object.entries(FONT_FILES)) {
    const font = new FontFace(familyOf(face), `url("${url}")`, { display: "swap" });
    document.fonts.add(font);
    font.load().catch(() => {});
  }
}
