/** Notes typed but not yet logged, by act id, so that leaving a screen loses nothing. Cleared at sign-out. */
export const noteDrafts = new Map();
