const TYPE = {
  hero: { face: "bold", fontSize: 56, lineHeight: 62 },
  title: { face: "bold", fontSize: 28, lineHeight: 34 },
  heading: { face: "bold", fontSize: 18, lineHeight: 24 },
  strong: { face: "semibold", fontSize: 16, lineHeight: 21 },
  body: { face: "regular", fontSize: 16, lineHeight: 23 },
  label: { face: "semibold", fontSize: 14, lineHeight: 19 },
  small: { face: "regular", fontSize: 14, lineHeight: 19 },
  eyebrow: { face: "semibold", fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: "uppercase" },
};

/** The text styles at `scale`, on top of which the system applies its own text size. */
export const typeScale = (scale, families) =>
  Object.fromEntries(
    Object.entries(TYPE).map(([name, { face, fontSize, lineHeight, ...rest }]) => [
      name,
      { ...rest, fontFamily: families[face], fontSize: fontSize * scale, lineHeight: Math.round(lineHeight * scale) },
    ]),
  );
