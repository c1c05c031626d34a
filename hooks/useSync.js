import { router } from "expo-router";
import { useClient, useClientState, useSettings, useToday } from "../context/client";
import { noteDrafts } from "../context/drafts";
import { toast } from "../context/messages";
import { REFUSALS } from "../constants/refusals";
import { momentWords } from "../utils/calendar";

export const useSessionExpired = () => useClientState((state) => state.syncProblem?.code === "session_expired");

/** Puts an instant into words, in the member's zone. */
export function useMomentWords() {
  const place = { zone: useSettings().timezone, today: useToday() };
  return (instant) => momentWords(instant, place);
}

export function useSyncStatus() {
  return {
    waiting: useClientState((state) => state.pending.length),
    problem: useClientState((state) => state.syncProblem),
  };
}

export function useSyncDetails() {
  const client = useClient();
  const rollbacks = useClientState((state) => state.rollbacks);
  return {
    pending: useClientState((state) => state.pending),
    problem: useClientState((state) => state.syncProblem),
    syncing: useClientState((state) => state.syncing),
    syncedAt: useClientState((state) => state.contact.syncedAt),
    rollbacks: [...rollbacks.values()].sort((a, b) => b.createdAt - a.createdAt),
    retry: () => client.sync(),
    dismiss: (id) => client.dismissRollback(id).catch(() => toast(REFUSALS.not_saved)),
    /** Opens the refused act with its note filled in. The rollback stays listed until it is dismissed. */
    logAgain({ actId, note }) {
      noteDrafts.set(actId, note ?? "");
      router.push(`/act/${actId}`);
    },
  };
}
