import { buildWeb } from "./web-build.js";

buildWeb();
