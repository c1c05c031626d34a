import { router } from "expo-router";
import { useEffect, useState } from "react";
import { noteDrafts } from "../context/drafts";
import { clearMessages, toast } from "../context/messages";
import { keepReminders } from "../notifications/reconcile";
import { scheduler } from "../notifications/scheduler";
import { followCrashReports } from "../platform/crashReports";
import { discardExport } from "../platform/sharing";
import { onForeground, onNetworkChange } from "../platform/wakers";
import { startAutoSync } from "../sync/autoSync";
import { rollbackWords } from "../utils/wording";

function announceRollback({ change, code }) {
  const { title, body } = rollbackWords(change, code);
  toast(`${title}. ${body}`, { label: "Details", onPress: () => router.navigate("/sync") });
}

function forgetOnSignOut(state, before) {
  if (!before.ledger || state.ledger) return;
  noteDrafts.clear();
  clearMessages();
  discardExport();
}

/** Runs what works in the background while the app is open. Returns the reminder system. */
export function useServices(client) {
  const [reminders] = useState(() => keepReminders(client, scheduler));
  useEffect(() => {
    const stops = [
      reminders.start(),
      startAutoSync(client, [onForeground, onNetworkChange]),
      onForeground(reminders.reconcile),
      followCrashReports(client),
      client.on("rollback", announceRollback),
      client.state.subscribe(forgetOnSignOut),
    ];
    return () => stops.forEach((stop) => stop());
  }, [client, reminders]);
  return reminders;
}
