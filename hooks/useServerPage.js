import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useClient, useClientState } from "../context/client";
import { useTask } from "./useTask";

/**
 * A page that only the server can make. The last copy shows at once, and is fetched again when the screen comes into
 * view and after each sync while it is. Returns `{ page, loading, problem, reload }`.
 */
export function useServerPage(path) {
  const client = useClient();
  const page = useClientState((state) => state.kept[path]);
  const syncedAt = useClientState((state) => state.contact.syncedAt);
  const offline = useClientState((state) => state.syncProblem !== null);
  const inView = useIsFocused();
  const { run, busy, problem } = useTask(() => client.fetchAndKeep(path), { again: true });

  const fetchPage = useEffectEvent(run);
  useEffect(() => {
    if (inView) fetchPage();
  }, [inView, syncedAt, offline]);

  return { page, loading: busy, problem, reload: () => run() };
}
