export const apiAddress = () => location.origin;

export const deviceZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone ?? "UTC";

export const weekStartsOn = () => (new Intl.Locale(navigator.language).getWeekInfo?.().firstDay ?? 1) % 7;

let claim;

/** One tab at a time can open the database. The lock is held until the tab closes, and the next in line gets it. */
export const claimDatabase = () =>
  (claim ??= new Promise((granted, refused) => {
    navigator.locks.request("database", () => new Promise(granted)).catch(refused);
  }));

/** SQLite's worker never recovers from a failed start, and only a reload makes a new one. */
export const beforeRetry = () => location.reload();
