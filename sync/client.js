import { createStore as createState } from "zustand/vanilla";
import { isDamage, openStore, setFileAside } from "../storage/files.js";
import { oneAtATime } from "../utils/serial.js";
import { createActions } from "./actions.js";
import { createApi } from "./api.js";
import { createEngine } from "./engine.js";
import { createReplica } from "./replica.js";
import { createSession } from "./session.js";

const INITIAL_STATE = {
  /** `{ memberId, token }`, or null when signed out. */
  session: null,
  /** What the device shows: confirmed state with `pending` applied. Null until the first sync. */
  ledger: null,
  pending: [],
  today: null,
  syncing: false,
  syncProblem: null,
  /** "deleted" on the sign-in screen that follows a deletion. */
  farewell: null,
};

async function openReplica(parts, state) {
  const store = await openStore(parts);
  const replica = createReplica({ store, clock: parts.clock, state });
  try {
    await replica.load();
  } catch (error) {
    await store.close();
    throw error;
  }
  return { store, replica };
}

async function replaceReplica(parts, state) {
  await setFileAside(parts.vault);
  const opened = await openReplica(parts, state);
  await opened.replica.keep({ fileSetAside: true });
  return opened;
}

/**
 * Opens everything below the screens. `parts` is the outside world:
 * `{ sqlite, vault, fetch, baseUrl, clock: { now, zone }, newId, timeoutMs? }`.
 * A damaged database is set aside, as is any with `startAfresh`. Other failures to open are thrown.
 * Nothing syncs until `sync()` is called: see autoSync.js.
 */
export async function openClient(parts, { startAfresh = false } = {}) {
  const { clock, newId, vault } = parts;
  const state = createState(() => INITIAL_STATE);
  const { store, replica } = startAfresh
    ? await replaceReplica(parts, state)
    : await openReplica(parts, state).catch((error) => {
        if (!isDamage(error)) throw error;
        return replaceReplica(parts, state);
      });

  const listeners = { queued: new Set(), rollback: new Set(), synced: new Set() };
  const emit = (event, value) => listeners[event].forEach((listener) => listener(value));
  const inTurn = oneAtATime();
  const request = createApi(parts);
  const session = createSession({ state, replica, inTurn, request, vault });
  const actions = createActions({ state, replica, inTurn, clock, newId, emit });
  const sync = createEngine({ state, replica, inTurn, call: session.call, refresh: actions.refresh, emit });

  async function enter(path, body) {
    const result = await session.enter(path, body);
    if (result.ok) await sync();
    return result;
  }

  /** A write for the member who is signed in now is dropped if they have gone by its turn. */
  function forThisMember() {
    const { memberId } = state.getState().session ?? {};
    return (task) => inTurn(() => (memberId && state.getState().session?.memberId === memberId ? task() : undefined));
  }

  await session.restore();
  await actions.refresh();

  return {
    ...actions,
    state,
    clock,
    sync,
    call: session.call,
    enter,
    signUp: (form) => enter("/account", { ...form, timezone: clock.zone() }),
    signIn: (form) => enter("/session", form),
    signOut: session.leave,
    deleteAccount: session.deleteAccount,
    keep: (values) => forThisMember()(() => replica.keep(values)),
    dismissRollback: (id) => inTurn(() => replica.dismissRollback(id)),
    completionsBetween: (first, last) => inTurn(() => replica.completionsBetween(first, last)),

    /** Fetches a page that only the server can make, and keeps it under `path` for when there is no network. */
    async fetchAndKeep(path) {
      const inTheirTurn = forThisMember();
      const result = await session.call("GET", path);
      if (!result.ok) return result;
      const page = { ...result.body, fetchedAt: clock.now() };
      // On a full disk the page is still worth showing.
      const showOnly = () => state.setState(({ kept }) => ({ kept: { ...kept, [path]: page } }));
      await inTheirTurn(() => replica.keep({ [path]: page }).catch(showOnly));
      return result;
    },

    /** Events: `queued` (change), `rollback` ({ change, code }) and `synced` (problem or null). */
    on(event, listener) {
      listeners[event].add(listener);
      return () => listeners[event].delete(listener);
    },

    close: () => inTurn(() => store.close()),
  };
}
