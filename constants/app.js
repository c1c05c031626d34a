export const APP_NAME = "Kindling";
export const BUNDLE_ID = "app.kindling.tracker";
export const DEFAULT_PORT = 4280;
export const DELETE_WORD = "DELETE";
export const EXPORT_FILE_NAME = "kindling-data.json";
/** Background work waits this long, so that the screen answers first. */
export const AFTER_DRAWING_MS = 50;
