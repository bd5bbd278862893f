import { once } from "node:events";
import http from "node:http";

const proxies = [];

afterAll(() => proxies.forEach((server) => server.close().closeAllConnections()));

/**
 * Starts an HTTP proxy to the test backend. Its `chooseFault(request)` can return "hang" (never
 * forwarded), "dropResponse" (stored, but the answer is lost), a status to answer with, or nothing.
 */
export async function startFaultProxy(backendUrl) {
  const proxy = { chooseFault: () => undefined };
  const server = http.createServer((request, response) => {
    const fault = proxy.chooseFault(request);
    if (fault === "hang") return;
    if (typeof fault === "number") return response.writeHead(fault).end();
    const upstream = http.request(
      backendUrl + request.url,
      { method: request.method, headers: request.headers },
      (upstreamResponse) => {
        if (fault === "dropResponse") {
          response.destroy();
        } else {
          upstreamResponse.pipe(
            response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers),
          );
        }
      },
    );
    request.pipe(upstream).on("error", () => response.destroy());
  });
  server.on("upgrade", (_request, socket) => socket.destroy());
  proxies.push(server);
  await once(server.listen(0, "127.0.0.1"), "listening");
  return Object.assign(proxy, { url: `http://127.0.0.1:${server.address().port}` });
}
