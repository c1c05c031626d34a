// Installs the loader behind `import()`.
import "expo";
import { boot } from "./boot";

// The screens are a script of their own, so that SQLite's worker starts while the browser is still reading them.
boot();
import("expo-router/entry");

// The service worker is what lets a reload work offline.
if (!__DEV__) addEventListener("load", () => navigator.serviceWorker?.register("/service-worker.js"));
