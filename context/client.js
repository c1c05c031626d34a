import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const ClientContext = createContext(null);

export const useClient = () => useContext(ClientContext);

/** Draws the component again whenever the selected part of the client's state changes. */
export const useClientState = (select) => useStore(useClient().state, select);

// These are for screens behind the member gate, where there is always a ledger.
export const useLedger = () => useClientState((state) => state.ledger);
export const useToday = () => useClientState((state) => state.today);
export const useSettings = () => useClientState((state) => state.ledger?.profile.settings);
