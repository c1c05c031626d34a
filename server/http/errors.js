import { accountDeleted } from "../accounts/sessions.js";
import { isMissingMember } from "../db/rows.js";
import { Problem } from "../problem.js";

/** One log line for a fault. A message can quote a member's data, so only its kind and its place are written. */
export function faultLine(where, error) {
  const frames = String(error.stack).replace(error.message, "").split("\n").slice(1, 5);
  return [`Fault in ${where}:`, error.name, error.code, ...frames.map((frame) => frame.trim())]
    .filter(Boolean)
    .join(" ");
}

function asProblem(error, request) {
  if (error instanceof Problem) return error;
  // A deletion overtook a write for the same member.
  if (isMissingMember(error)) return accountDeleted();
  if (error.validation) return new Problem(400, "bad_request", `The request's ${error.message}.`);
  if (error.statusCode === 413) {
    return new Problem(413, "too_large", `The request is over its limit of ${request.routeOptions.bodyLimit} bytes.`);
  }
  const byCaller = error.statusCode >= 400 && error.statusCode < 500;
  return byCaller ? new Problem(error.statusCode, "bad_request", error.message) : null;
}

/** The handler of every error, both a route's and those that Fastify meets before it finds a route. */
export const answerErrors =
  ({ clock, log }) =>
  (error, request, reply) => {
    const problem = asProblem(error, request);
    if (!problem) log(faultLine(`${request.method} ${request.routeOptions.url}`, error));
    const { status, code, message, field, retryAfterSeconds } =
      problem ?? new Problem(500, "server_trouble", "The server is having trouble.");
    if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
    reply.status(status).send({ error: { code, message, field }, serverTime: clock.now() });
  };
