export const FONT_FILES = {
  regular: require("@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf"),
  semibold: require("@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf"),
  bold: require("@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf"),
};

export const familyOf = (face) => `Figtree-${face}`;

export const byFace = (make) => Object.fromEntries(Object.keys(FONT_FILES).map((face) => [face, make(face)]));
