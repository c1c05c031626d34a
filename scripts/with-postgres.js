// Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL.

import { spawn } from "node:child_process";
import { once } from "node:events";
import { startCluster } from "../test/support/cluster.js";

const [command, ...args] = process.argv.slice(2);
try {
  if (!command) throw new Error("Usage: node scripts/with-postgres.js COMMAND [ARGUMENT...]");
  const { url } = await startCluster();
  const child = spawn(command, args, { stdio: "inherit", env: { ...process.env, TEST_DATABASE_URL: url } });
  process.on("exit", () => child.kill());
  const [code] = await once(child, "exit");
  process.exitCode = code ?? 1;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
