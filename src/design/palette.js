import { blend, legible } from "./contrast.js";

/** In the order of ACCENT_NAMES. */
const ACCENTS = {
  light: ["#B8431A", "#BE2F55", "#A03290", "#7445C8", "#4453C9", "#0F68AE", "#08726F", "#2F7139", "#8A6000", "#4B5868"],
  dark: ["#FF9D6E", "#FF94AC", "#EE9BE0", "#C0A6FF", "#A3B0FF", "#7CC2FF", "#5FD3C9", "#8AD493", "#F0C35A", "#BCC7D5"],
};

const GREYS = {
  light: { page: "#F8F7F5", card: "#FFFFFF", sunken: "#EFEEEB", line: "#E0DEDA", outline: "#84848A" },
  dark: { page: "#0F0F11", card: "#1B1B1E", sunken: "#28282C", line: "#313136", outline: "#7C7C84" },
};

const STRONG_GREYS = {
  light: { page: "#FFFFFF", card: "#FFFFFF", sunken: "#EFEFEF", line: "#4A4A4A", outline: "#1F1F1F" },
  dark: { page: "#000000", card: "#0C0C0C", sunken: "#222222", line: "#B5B5B5", outline: "#E6E6E6" },
};

const INKS = {
  light: { ink: "#000000", text: "#18181B", muted: "#5C5C63", danger: "#B3261E" },
  dark: { ink: "#FFFFFF", text: "#F4F4F2", muted: "#A9A9B0", danger: "#FF9A8F" },
};

/** Each ink reaches 4.5:1 on each ground, or 7:1 in high contrast. An accent that would fall short is deepened. */
export function paletteFor({ scheme, accent, highContrast }) {
  const greys = (highContrast ? STRONG_GREYS : GREYS)[scheme];
  const { ink, text, muted, danger } = INKS[scheme];
  const tint = blend(greys.card, ACCENTS[scheme][accent], 0.13);
  const needs = { ink, grounds: [greys.page, greys.card, greys.sunken, tint], ratio: highContrast ? 7 : 4.5 };
  return {
    ...greys,
    tint,
    /** For dashes, which read fainter than a line of the same colour. */
    dashes: blend(greys.line, greys.outline, 0.45),
    text: highContrast ? ink : text,
    muted: legible(muted, needs),
    danger: legible(danger, needs),
    accent: legible(ACCENTS[scheme][accent], needs),
    /** For text on `accent`, `danger` or `text`. */
    onFill: greys.card,
    scrim: "rgba(0, 0, 0, 0.55)",
  };
}
