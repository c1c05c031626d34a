const ERROR_TYPES = ["Error", "TypeError", "RangeError", "ReferenceError", "SyntaxError", "URIError", "EvalError"];

/** The names that Metro gives its bundles. */
const BUNDLE = /(?:^|\/)(index\.android\.bundle|main\.jsbundle|[\w-]+-[\da-f]{32}\.js)$/;

// A message of several lines is parsed as part of the stack, so a frame's own text can be a member's. Only a frame in
// one of our bundles is kept, and only its position.
const positions = (frames = []) =>
  frames.flatMap(({ filename, lineno, colno }) => {
    const bundle = BUNDLE.exec(filename ?? "")?.[1];
    return bundle ? [{ filename: `app:///${bundle}`, lineno, colno }] : [];
  });

/** Builds the crash report from the few fields that are allowed. Nothing else of Sentry's event is carried over. */
export const allowedEvent = ({ event_id, timestamp, level, release, exception }, os) => ({
  event_id,
  timestamp,
  level,
  release,
  platform: "javascript",
  tags: { os },
  exception: {
    values: (exception?.values ?? []).map(({ type, stacktrace }) => ({
      type: ERROR_TYPES.includes(type) ? type : "Error",
      stacktrace: { frames: positions(stacktrace?.frames) },
    })),
  },
});
