import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium } from "playwright-core";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable", "chrome.exe"];

function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const found = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!found) throw new Error("No Chromium or Chrome is on PATH. Install one, or set CHROMIUM to its program.");
  return found;
}

export const launchOptions = () => ({ executablePath: findChromium(), args: ["--disable-quic"] });

export const launchChromium = () => chromium.launch(launchOptions());
