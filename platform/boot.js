import { randomUUID } from "expo-crypto";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { createStore as createState } from "zustand/vanilla";
import { NewerFormatError } from "../storage/migrations";
import { openClient } from "../sync/client";
import { UnsafeAddressError, checkedApiAddress } from "../utils/apiAddress";
import { systemClock } from "../utils/clock";
import { apiAddress, claimDatabase, deviceZone } from "./device";
import { loadFonts } from "./fonts";
import { vault } from "./vault";

/** A reload holds the lock for a moment too, which is not worth a message. */
const PATIENCE_MS = 700;

/** `{ client }` once open. Until then `{ obstacle }`: null, otherTab, newerFormat, unsafeAddress or unreadable. */
export const bootState = createState(() => ({ client: null, obstacle: null }));

function obstacleOf(error) {
  if (error instanceof NewerFormatError) return "newerFormat";
  return error instanceof UnsafeAddressError ? "unsafeAddress" : "unreadable";
}

async function open(options) {
  const baseUrl = checkedApiAddress(apiAddress(), { release: !__DEV__ });
  const impatience = setTimeout(() => bootState.setState({ obstacle: "otherTab" }), PATIENCE_MS);
  await claimDatabase().finally(() => clearTimeout(impatience));
  const parts = {
    sqlite: { openDatabaseAsync, deleteDatabaseAsync },
    vault,
    baseUrl,
    fetch: (url, request) => fetch(url, request),
    clock: { ...systemClock, zone: deviceZone },
    newId: randomUUID,
  };
  return openClient(parts, options);
}

/** Opens the app's one client. It is called before React starts, so that the database opens meanwhile. */
export async function boot(options) {
  try {
    const [client] = await Promise.all([open(options), loadFonts().catch(() => {})]);
    bootState.setState({ client, obstacle: null });
  } catch (error) {
    bootState.setState({ obstacle: obstacleOf(error) });
  }
}
