// Which database file is in use. A browser cannot rename one, so a damaged file keeps its name and the app moves on to
// the next number.

import { migrateDevice } from "./migrations.js";
import { createStore } from "./store.js";

const FILE_NUMBER = "databaseNumber";

const fileName = (number) => `kindling-${number}.db`;

const numberInUse = async (vault) => Number((await vault.get(FILE_NUMBER)) ?? 1);

/** Tells a file that will never open from one that is locked, or on a full disk, just now. */
export const isDamage = (error) =>
  error instanceof SyntaxError ||
  /not a database|malformed|corrupt|no such (table|column)|table \w+ already exists/i.test(error.message);

/** `sqlite` has expo-sqlite's openDatabaseAsync and deleteDatabaseAsync. */
export async function openStore({ sqlite, vault }) {
  const number = await numberInUse(vault);
  const db = await sqlite.openDatabaseAsync(fileName(number));
  try {
    await migrateDevice(db);
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
  const store = createStore(db);
  return {
    ...store,
    close: () => db.closeAsync(),
    /** Files that were set aside hold the member's data too, so they go with the rest. */
    async wipe() {
      await store.wipe();
      const older = Array.from({ length: number - 1 }, (_, index) => fileName(index + 1));
      // One that an earlier wipe removed is reported as missing.
      await Promise.allSettled(older.map((name) => sqlite.deleteDatabaseAsync(name)));
    },
  };
}

export const setFileAside = async (vault) => vault.set(FILE_NUMBER, String((await numberInUse(vault)) + 1));
