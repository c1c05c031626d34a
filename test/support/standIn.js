import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

/** Another site, on loopback, that accepts anything. `received` has each request as `{ url, headers, body }`. */
export async function standIn() {
  const received = [];
  const server = createServer(async (request, response) => {
    received.push({ url: request.url, headers: request.headers, body: await text(request) });
    response.writeHead(200, { "access-control-allow-origin": "*" }).end("{}");
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  server.unref();
  const host = `127.0.0.1:${server.address().port}`;
  return { origin: `http://${host}`, dsn: `http://key@${host}/1`, received };
}
