/** The only reader of the real time. Everything else is handed a clock. */
export const systemClock = { now: () => Date.now() };
