// npm run -s replay -- FILE: plays each story in FILE and prints one JSON line for each `look`.

import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { testServer } from "../test/support/server.js";
import { StoryError, playStory } from "../test/support/stories.js";

function readStories(file) {
  if (!file) throw new StoryError("Usage: npm run -s replay -- FILE");
  let stories;
  try {
    // npm runs scripts in the project's root, and tells them where it was called from.
    stories = JSON.parse(new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? ".", file))));
  } catch (error) {
    throw new StoryError(`Can't read ${file}: ${error.message}`);
  }
  if (!Array.isArray(stories)) throw new StoryError(`${file} must hold a list of stories.`);
  return stories;
}

const server = await testServer();
try {
  for (const story of readStories(process.argv[2])) {
    for (const look of await playStory(server, story)) console.log(JSON.stringify(look));
  }
} catch (error) {
  if (!(error instanceof StoryError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await server.close();
}
