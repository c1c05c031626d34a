import Constants from "expo-constants";
import { getCalendars } from "expo-localization";

export const apiAddress = () => Constants.expoConfig.extra.apiUrl;

/** Asked of the system each time, because JavaScript's own idea of the zone outlives a flight. */
export const deviceZone = () => getCalendars()[0].timeZone ?? "UTC";

/** 0 for Sunday. */
export const weekStartsOn = () => (getCalendars()[0].firstWeekday ?? 1) - 1;

/** Resolves when this copy of the app is the only one using the database, which on a phone it always is. */
export const claimDatabase = async () => {};

/** Starts the app over, where that takes more than opening the database again. */
export const beforeRetry = () => {};
