const TIMEOUT_MS = 20_000;

const UNREACHABLE = {
  code: "unreachable",
  message: "Can't reach the server. Check your connection and try again.",
  temporary: true,
};
const UNEXPECTED = {
  code: "unexpected_reply",
  message: "Something other than our server answered. If this Wi-Fi has a sign-in page, open it and try again.",
  temporary: true,
};
const SERVER_TROUBLE = {
  code: "server_trouble",
  message: "The server is having trouble. Try again in a moment.",
  temporary: true,
};

export const failure = (problem) => ({ ok: false, problem });

export const unexpectedReply = () => failure(UNEXPECTED);

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function interpret(response, body) {
  if (response.status >= 500) return failure(SERVER_TROUBLE);
  // Every reply of ours carries the server's time, which a login page or a proxy's error does not.
  if (!Number.isFinite(body?.serverTime)) return unexpectedReply();
  if (response.ok) return { ok: true, body };
  const retryAfterMs = Number(response.headers.get("retry-after")) * 1000 || 0;
  return failure({ ...body.error, temporary: response.status === 429, retryAfterMs });
}

/**
 * Returns `request(method, path, { token, body })`, which never throws. It gives `{ ok: true, body }` or
 * `{ ok: false, problem: { code, message, field, temporary } }`. The time-out covers the reply's body too.
 */
export function createApi({ baseUrl, fetch, timeoutMs = TIMEOUT_MS }) {
  return async function request(method, path, { token, body } = {}) {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    try {
      const response = await fetch(`${baseUrl}/api${path}`, {
        method,
        signal: abort.signal,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body && { "content-type": "application/json" }),
        },
        body: body && JSON.stringify(body),
      });
      return interpret(response, parse(await response.text()));
    } catch {
      return failure(UNREACHABLE);
    } finally {
      clearTimeout(timer);
    }
  };
}
