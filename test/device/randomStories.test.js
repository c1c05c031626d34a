import assert from "node:assert/strict";
import { test } from "node:test";
import { householdServer } from "../support/household.js";
import { playNaively } from "../support/naiveStories.js";
import { randomStory } from "../support/randomStories.js";
import { playStory } from "../support/stories.js";

const STORIES = Number(process.env.RANDOM_STORIES ?? 40);

const { server } = await householdServer();

test(`${STORIES} random stories look the same on the real stack as in the naive model`, async () => {
  for (let seed = 1; seed <= STORIES; seed += 1) {
    const story = randomStory(seed);
    assert.deepEqual(await playStory(server, story), playNaively(story));
  }
});
