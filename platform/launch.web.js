import { boot } from "./boot";

boot();

// The service worker is what lets a reload work offline.
if (!__DEV__) addEventListener("load", () => navigator.serviceWorker?.register("/service-worker.js"));
