import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const RemindersContext = createContext(null);

/** `{ permission, failed, askPermission }` */
export function useReminderSystem() {
  const { state, askPermission } = useContext(RemindersContext);
  return { ...useStore(state), askPermission };
}
