// Loaded only by crashReports.js, after sign-in.

import * as Sentry from "@sentry/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { allowedEvent } from "../utils/crashEvent";

export const { captureException } = Sentry;

/** `allowed()` is asked about each event, so that reports stop at the instant of sign-out. */
export function startSentry(dsn, allowed) {
  Sentry.init({
    dsn,
    release: `${Constants.expoConfig.slug}@${Constants.expoConfig.version}`,
    // The native SDKs build and send their own events, which `beforeSend` never sees.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      Platform.OS === "web" ? Sentry.browserGlobalHandlersIntegration() : Sentry.reactNativeErrorHandlersIntegration(),
    ],
    beforeSend: (event) => (allowed() ? allowedEvent(event, Platform.OS) : null),
  });
}

export const stopSentry = () => Sentry.close();
