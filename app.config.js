import { readFileSync } from "node:fs";
import { APP_NAME, BUNDLE_ID, DEFAULT_PORT } from "./constants/app.js";
import { paletteFor } from "./src/design/palette.js";
import { checkedApiAddress } from "./utils/apiAddress.js";

const pageColour = (scheme) => paletteFor({ scheme, accent: 0 }).page;

const collected = (type, linked) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: linked,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
});

export default function appConfig({ projectRoot }) {
  const release = process.env.NODE_ENV === "production";
  const apiUrl = checkedApiAddress(process.env.API_URL ?? `http://localhost:${DEFAULT_PORT}`, { release });
  const { protocol, hostname } = new URL(apiUrl);
  const splash = (scheme) => ({ image: "./assets/splash.png", backgroundColor: pageColour(scheme) });

  return {
    name: APP_NAME,
    slug: "kindling",
    scheme: "kindling",
    version: JSON.parse(readFileSync(`${projectRoot}/package.json`, "utf8")).version,
    platforms: ["ios", "android", "web"],
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    updates: { enabled: false },
    extra: { apiUrl },
    ios: {
      bundleIdentifier: BUNDLE_ID,
      supportsTablet: true,
      associatedDomains: protocol === "https:" ? [`webcredentials:${hostname}`] : [],
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [
          ...["EmailAddress", "UserID", "OtherUserContent"].map((type) => collected(type, true)),
          collected("CrashData", false),
        ],
      },
    },
    android: {
      package: BUNDLE_ID,
      // Notes would otherwise be copied to the member's Google backup, out of reach of "Delete my data".
      allowBackup: false,
      adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#B8431A" },
    },
    web: { bundler: "metro", output: "single", favicon: "./assets/icon.png" },
    plugins: [
      // The first plugin has the last word.
      "./scripts/native-privacy.cjs",
      ["expo-router", { root: "./app", sitemap: false }],
      ["expo-splash-screen", { ...splash("light"), dark: splash("dark"), imageWidth: 120 }],
      ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#B8431A" }],
      ["expo-secure-store", { faceIDPermission: false }],
      "expo-sqlite",
    ],
    experiments: { reactCompiler: true },
  };
}
