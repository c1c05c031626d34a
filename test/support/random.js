/** Repeatable choices (mulberry32). */
export function seeded(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  function next() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }
  const between = (least, most) => least + Math.floor(next() * (most - least + 1));
  const pick = (list) => list[between(0, list.length - 1)];
  return {
    between,
    pick,
    chance: (odds) => next() < odds,
    /** One key of `weights`, in proportion to its value. */
    weighted: (weights) => pick(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key))),
  };
}

/** Both sides of the date line, odd offsets, and zones that change their clocks at midnight. */
export const ZONES = [
  "Pacific/Kiritimati",
  "Pacific/Auckland",
  "Australia/Lord_Howe",
  "Asia/Tokyo",
  "Asia/Kathmandu",
  "Asia/Beirut",
  "Europe/Berlin",
  "America/Santiago",
  "America/Havana",
  "America/Los_Angeles",
  "Pacific/Pago_Pago",
  "Etc/GMT+12",
];
