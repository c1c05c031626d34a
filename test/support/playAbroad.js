// A program: plays the random stories whose seeds it is given, and prints their looks with proof of its locale and zone.

import { randomStory } from "./randomStories.js";
import { START, testServer } from "./server.js";
import { playStory } from "./stories.js";

const server = await testServer();
const looks = [];
for (const seed of process.argv.slice(2)) looks.push(await playStory(server, randomStory(Number(seed))));
await server.close();

const year = new Intl.DateTimeFormat().formatToParts(START).find(({ type }) => type === "year").value;
console.log(JSON.stringify({ year, offset: -new Date(START).getTimezoneOffset() / 60, looks }));
