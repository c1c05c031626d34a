import { SplashScreen } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useStore } from "zustand";
import { APP_NAME } from "../../constants/app";
import { ClientContext, useSettings } from "../../context/client";
import { RemindersContext } from "../../context/reminders";
import { ThemeProvider, useTheme } from "../../context/theme";
import { useServices } from "../../hooks/useServices";
import { bootState } from "../../platform/boot";
import { reportCrash } from "../../platform/crashReports";
import { RootView } from "../../platform/rootView";
import { Button, Page, Words } from "../ui";
import { Messages } from "./Messages";
import { Obstacle } from "./Obstacle";
import { Screens } from "./Screens";

const FILL = { flex: 1 };

function Frame({ children }) {
  const { dark } = useTheme();
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <RootView style={FILL}>
      <StatusBar style={dark ? "light" : "dark"} />
      {children}
      <Messages />
    </RootView>
  );
}

function Running({ client }) {
  return (
    <RemindersContext value={useServices(client)}>
      <ThemeProvider settings={useSettings()}>
        <Frame>
          <Screens />
        </Frame>
      </ThemeProvider>
    </RemindersContext>
  );
}

function Stopped({ children }) {
  return (
    <ThemeProvider>
      <Frame>{children}</Frame>
    </ThemeProvider>
  );
}

/** Draws nothing, and so leaves the splash screen up, until the database has opened or failed to. */
export function Root() {
  const { client, obstacle } = useStore(bootState);
  if (client) {
    return (
      <ClientContext value={client}>
        <Running client={client} />
      </ClientContext>
    );
  }
  return (
    obstacle && (
      <Stopped>
        <Obstacle name={obstacle} />
      </Stopped>
    )
  );
}

export function Crashed({ error, retry }) {
  useEffect(() => void reportCrash(error), [error]);
  return (
    <Stopped>
      <Page eyebrow={APP_NAME} title="Something went wrong">
        <Words tone="muted">Everything that you logged is saved.</Words>
        <Button label="Try again" onPress={retry} />
      </Page>
    </Stopped>
  );
}
