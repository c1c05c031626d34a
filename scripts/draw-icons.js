// node scripts/draw-icons.js: draws the icons in assets/ from assets/flame.svg.

import { readFileSync } from "node:fs";
import { paletteFor } from "../src/design/palette.js";
import { launchChromium } from "../test/support/chromium.js";

const { accent } = paletteFor({ scheme: "light", accent: 0 });

/** Name to [size in pixels, the flame's share of it, its colour, the ground]. */
const ICONS = {
  icon: [1024, 0.62, "white", accent],
  logo: [168, 0.62, "white", accent],
  "adaptive-icon": [1024, 0.46, "white", "transparent"],
  "notification-icon": [96, 0.9, "white", "transparent"],
  splash: [512, 0.7, "#D65A2B", "transparent"],
};

const browser = await launchChromium();
for (const [name, [size, share, colour, ground]] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0;height:100vh;display:grid;place-items:center;background:${ground}">
    <div style="width:${size * share}px;line-height:0;color:${colour}">${readFileSync("assets/flame.svg", "utf8")}</div>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
