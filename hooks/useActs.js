import { useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { useClientState, useSettings, useToday } from "../context/client";
import { noteDrafts } from "../context/drafts";
import { noteProblem } from "../utils/fields";
import { completionsOn } from "../utils/rules/completions";
import { indexActs, searchActs } from "../utils/search";
import { suggestActs } from "../utils/suggestions";
import { useChanges } from "./useChanges";

const doneToday = ({ ledger, today }) => (ledger ? completionsOn(ledger, today) : []);

export const useLibrary = () => useClientState((state) => state.acts);

/** History may name an act that this device has not pulled yet. */
export const actOrStandIn = (acts, id) => acts.get(id) ?? { id, title: "A kind act", category: "community" };

/** Today's completions of one act. Two devices can each have logged it. */
export const useCompletionsOf = (actId) =>
  useClientState(useShallow((state) => doneToday(state).filter((completion) => completion.actId === actId)));

export const useIsPending = (id) => useClientState((state) => state.pending.some((change) => change.id === id));

export function useSuggestions() {
  const memberId = useClientState((state) => state.session?.memberId);
  return suggestActs(useLibrary(), { memberId, categories: useSettings().categories, today: useToday() });
}

/** Acts done today that are not among `shown`. */
export function useOtherActsDone(shown) {
  const acts = useLibrary();
  const isShown = (id) => shown.some((act) => act.id === id);
  const othersIn = (state) => [...new Set(doneToday(state).map(({ actId }) => actId))].filter((id) => !isShown(id));
  return useClientState(useShallow(othersIn)).map((id) => actOrStandIn(acts, id));
}

export function useBrowse() {
  const [query, setQuery] = useState("");
  const [category, setCategory] = useState(null);
  const index = indexActs(useLibrary());
  function clear() {
    setQuery("");
    setCategory(null);
  }
  return { query, setQuery, category, setCategory, clear, found: searchActs(index, { query, category }) };
}

export function useActDetail(actId) {
  const changes = useChanges();
  const [note, setNote] = useState(() => noteDrafts.get(actId) ?? "");
  const problem = noteProblem(note);

  function type(text) {
    noteDrafts.set(actId, text);
    setNote(text);
  }

  return {
    act: useLibrary().get(actId),
    completions: useCompletionsOf(actId),
    note,
    problem,
    type,
    async markDone() {
      if (!problem && (await changes.log(actId, note))) type("");
    },
    async undo(completion) {
      if (await changes.undo(completion)) setNote(noteDrafts.get(actId) ?? "");
    },
  };
}
