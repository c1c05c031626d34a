import { recordingScheduler } from "./recordingScheduler.js";

export const scheduler = recordingScheduler();

globalThis.reminderRecorder = scheduler;
