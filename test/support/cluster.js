import { execFileSync, spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";

function programFolder() {
  const reported = spawnSync("pg_config", ["--bindir"], { encoding: "utf8" }).stdout?.trim();
  const folders = [reported, ...process.env.PATH.split(delimiter)];
  const folder = folders.find((candidate) => candidate && existsSync(join(candidate, "initdb")));
  if (!folder) throw new Error("PostgreSQL's initdb isn't installed. On Debian: apt-get install postgresql");
  return folder;
}

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid() !== 0) return null;
  const id = (flag) => Number(execFileSync("id", [flag, "postgres"], { encoding: "utf8" }));
  return { uid: id("-u"), gid: id("-g") };
}

async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

/** A PostgreSQL of its own on a loopback port, which is stopped and removed when this process ends. */
export async function startCluster() {
  const programs = programFolder();
  const owner = clusterOwner();
  const port = await freePort();
  const password = randomUUID();
  const home = mkdtempSync(join(tmpdir(), "kindling-postgres-"));
  const [data, log, passwordFile] = ["data", "log", "password"].map((name) => join(home, name));
  const run = (program, ...args) =>
    execFileSync(join(programs, program), ["-D", data, ...args], { ...owner, cwd: home, stdio: "pipe" });

  // These tests end processes and never the machine, so nothing needs to reach the disk.
  const settings = `-h 127.0.0.1 -p ${port} -c unix_socket_directories= -c fsync=off -c max_connections=300`;
  function start() {
    try {
      run("pg_ctl", "-l", log, "-o", settings, "start");
    } catch (error) {
      throw new Error(`PostgreSQL didn't start:\n${readFileSync(log, "utf8")}`, { cause: error });
    }
  }
  /** Stops as a crash would, with no goodbye to any client. */
  const crash = () => run("pg_ctl", "-m", "immediate", "stop");

  process.on("exit", () => {
    if (existsSync(join(data, "postmaster.pid"))) crash();
    rmSync(home, { recursive: true, force: true });
  });
  // A signal's default action skips the handler above.
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit(1));

  writeFileSync(passwordFile, password);
  if (owner) for (const path of [home, passwordFile]) chownSync(path, owner.uid, owner.gid);
  run("initdb", "-U", "kindling", "-A", "password", "--pwfile", passwordFile, "-E", "UTF8", "--no-locale", "--no-sync");
  start();
  return { url: `postgres://kindling:${password}@127.0.0.1:${port}/postgres`, crash, start };
}
