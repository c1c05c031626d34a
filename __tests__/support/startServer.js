// Fastify does not load under Jest, so the real server runs as a process, which ends when Jest does.

import { scratchDir } from "../../test/support/databases.js";
import { serverProcess } from "../../test/support/processes.js";
import { standIn } from "../../test/support/standIn.js";

export default async function startServer() {
  const { dsn } = await standIn();
  process.env.TEST_API_URL = (await serverProcess({ DATA_DIR: scratchDir(), SENTRY_DSN: dsn })).url;
}
