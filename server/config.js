import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { DEFAULT_PORT } from "../constants/app.js";
import { ATTEMPTS_PER_ADDRESS } from "../constants/limits.js";
import { SetupError } from "./problem.js";

export const SETTINGS_HELP = {
  PORT: `port to listen on (${DEFAULT_PORT})`,
  HOST: "address to listen on (127.0.0.1)",
  DATA_DIR: "folder of the embedded database (./kindness-data)",
  DATABASE_URL: "use PostgreSQL at this address instead",
  PUBLIC_URL: "address that members use, for passkeys and reset links",
  TRUST_PROXY: "addresses or ranges of your reverse proxies, with commas",
  AUTH_ATTEMPTS: `attempts allowed from one address in each window (${ATTEMPTS_PER_ADDRESS})`,
  SENTRY_DSN: "turns crash reports on",
  APPLE_TEAM_ID: "lets the iOS app use passkeys",
  ANDROID_CERT_SHA256: "lets the Android app use passkeys; fingerprints, with commas",
};

export function readConfig(env) {
  const text = (name) => env[name]?.trim() || undefined;
  const list = (name) => text(name)?.split(/\s*,\s*/) ?? [];

  function whole(name, fallback, least, most) {
    const value = Number(text(name) ?? fallback);
    if (Number.isInteger(value) && value >= least && value <= most) return value;
    throw new SetupError(`${name} must be a whole number from ${least} to ${most}, not "${env[name]}".`);
  }

  function address(name, schemes) {
    const value = text(name);
    if (value === undefined || schemes.includes(URL.parse(value)?.protocol)) return value;
    throw new SetupError(`${name} must be an address that starts with ${schemes[0]}//.`);
  }

  const publicUrl = address("PUBLIC_URL", ["https:", "http:"]);
  return {
    port: whole("PORT", DEFAULT_PORT, 0, 65535),
    host: text("HOST") ?? "127.0.0.1",
    dataDir: resolve(text("DATA_DIR") ?? "kindness-data"),
    databaseUrl: address("DATABASE_URL", ["postgres:", "postgresql:"]),
    publicUrl: publicUrl && new URL(publicUrl).origin,
    trustedProxies: list("TRUST_PROXY"),
    attemptsPerAddress: whole("AUTH_ATTEMPTS", ATTEMPTS_PER_ADDRESS, 1, 1_000_000),
    sentryDsn: address("SENTRY_DSN", ["https:", "http:"]),
    appleTeamId: text("APPLE_TEAM_ID"),
    androidFingerprints: list("ANDROID_CERT_SHA256").map((fingerprint) => fingerprint.toUpperCase()),
    webDir: fileURLToPath(new URL("../dist", import.meta.url)),
  };
}

/** Passkeys belong to a host name and never to an IP address, hence `localhost`. */
export const publicOrigin = (config, port = config.port) => config.publicUrl ?? `http://localhost:${port}`;
