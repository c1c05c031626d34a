import assert from "node:assert/strict";
import { after, afterEach } from "node:test";
import { startSite } from "./site.js";

/** A site for one test file. Each test fails if a page or the server reported a fault during it. */
export async function siteForTests(options) {
  const site = await startSite(options);
  afterEach(async () => assert.deepEqual(await site.reset(), []));
  after(() => site.close());
  return site;
}
