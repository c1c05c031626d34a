// The real server/cli.js, as a process of its own.

import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { apiAt, manualClock } from "./server.js";

const CLI = fileURLToPath(new URL("../../server/cli.js", import.meta.url));

const running = new Set();
process.on("exit", () => running.forEach((child) => child.kill("SIGKILL")));

function launch(args, env, { script = CLI, cwd } = {}) {
  // Nothing is inherited, so that a developer's own DATABASE_URL never reaches a test.
  const child = spawn(process.execPath, [script, ...args], {
    cwd,
    env: { PORT: "0", AUTH_ATTEMPTS: "1000000", ...env },
  });
  running.add(child);
  const output = { stdout: "", stderr: "" };
  for (const stream of Object.keys(output)) child[stream].on("data", (text) => (output[stream] += text));
  const ended = once(child, "close").then(([code]) => ({ code, ...output }));
  return { child, output, ended };
}

/** Runs to its end. Gives `{ code, stdout, stderr }`. */
export const runCli = (args, env) => launch(args, env).ended;

/** A listening server with the API helpers. `stop(signal)` gives what runCli does. `place` is `{ script, cwd }`. */
export async function serverProcess(env, clock = manualClock(Date.now()), place) {
  const { child, output, ended } = launch([], env, place);
  const failed = await Promise.race([ended, once(child.stdout, "data").then(() => null)]);
  if (failed) throw new Error(`The server didn't start: ${failed.stderr}`);
  const [url] = /http:\S+/.exec(output.stdout);
  // A server that a failed test left running must not keep the suite from ending.
  const handles = [child, child.stdout, child.stderr];
  for (const handle of handles) handle.unref();
  function stop(signal = "SIGTERM") {
    for (const handle of handles) handle.ref();
    child.kill(signal);
    return ended;
  }
  return { ...apiAt(url, clock), url, clock, output, stop };
}

/** A serverProcess that is killed, if need be, when the test `t` ends. */
export async function processFor(t, env, clock) {
  const server = await serverProcess(env, clock);
  t.after(() => server.stop("SIGKILL"));
  return server;
}
