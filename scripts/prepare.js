// npm runs `prepare` before it packs the project or installs it from git, and both need the built web app.
// It also runs after a plain install in a clone, where the build can wait for `npm start`.

import { buildWeb } from "./web-build.js";

const packing = ["pack", "publish"].includes(process.env.npm_command);
if (packing || process.env.INIT_CWD !== process.cwd()) buildWeb();
