import assert from "node:assert/strict";
import { readFileSync, readdirSync } from "node:fs";
import { after, test } from "node:test";
import { pick } from "../../server/db/rows.js";
import { testServer } from "../support/server.js";
import { playStory } from "../support/stories.js";

const folder = new URL("../stories/", import.meta.url);
const server = await testServer();
after(() => server.close());

for (const file of readdirSync(folder)) {
  for (const story of JSON.parse(readFileSync(new URL(file, folder), "utf8"))) {
    test(`${file}: ${story.name}`, async () => {
      const expected = story.steps.filter((step) => step.do === "look").map((step) => step.expect);
      const looks = await playStory(server, story);
      assert.deepEqual(
        looks.map((look, index) => pick(look, Object.keys(expected[index]))),
        expected,
      );
    });
  }
}
