// The web build for the reminder tests. It differs from the release in one module, and no release can reach this file.
const config = require("../../metro.config.cjs");

const { resolveRequest } = config.resolver;

config.resolver.resolveRequest = (context, name, platform) =>
  name.endsWith("/notifications/scheduler")
    ? { type: "sourceFile", filePath: require.resolve("./schedulerInPage.js") }
    : resolveRequest(context, name, platform);

module.exports = config;
