import assert from "node:assert/strict";
import { test } from "node:test";
import { ACCENT_NAMES } from "../../constants/settings.js";
import { contrast } from "../../src/design/contrast.js";
import { paletteFor } from "../../src/design/palette.js";

const INKS = ["text", "muted", "accent", "danger"];
const PAIRS = [
  ...INKS.flatMap((ink) => ["page", "card", "sunken", "tint"].map((ground) => [ink, ground])),
  ...["accent", "danger", "text"].map((ground) => ["onFill", ground]),
];

test("contrast gives WCAG's ratios", () => {
  assert.equal(contrast("#000000", "#FFFFFF").toFixed(2), "21.00");
  assert.equal(contrast("#767676", "#FFFFFF").toFixed(2), "4.54");
});

for (const scheme of ["light", "dark"]) {
  for (const [highContrast, least] of [
    [false, 4.5],
    [true, 7],
  ]) {
    test(`text reaches ${least}:1 with every accent in the ${scheme} theme`, () => {
      for (const [accent, name] of ACCENT_NAMES.entries()) {
        const palette = paletteFor({ scheme, accent, highContrast });
        assert.deepEqual(
          PAIRS.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < least),
          [],
          name,
        );
      }
    });
  }
}
