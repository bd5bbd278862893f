import { once } from "node:events";
import http from "node:http";
import { createApp } from "./app.js";
import { createDatabase } from "./database/database.js";
import { startLiveServer } from "./live/liveServer.js";
import { scheduleMaintenance } from "./tasks/maintenance.js";

const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than the 60 s idle timeout of common load balancers, so that they close first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

async function drainRequests(httpServer) {
  httpServer.prependListener("request", (_request, response) => {
    response.setHeader("Connection", "close");
  });
  const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadline = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), "close");
  clearInterval(idleCheck);
  clearTimeout(deadline);
}

/** Starts the HTTP API, the `/live` WebSocket and the maintenance schedule. */
export async function startServer({ settings, logger, mediaStorage, verifyIdToken }) {
  const database = createDatabase(settings, logger);
  const dependencies = { settings, logger, database, mediaStorage, verifyIdToken };
  const httpServer = http.createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(dependencies),
  );
  const liveServer = await startLiveServer(httpServer, dependencies);
  await once(httpServer.listen(settings.port, settings.host), "listening");
  const maintenance = scheduleMaintenance(dependencies);

  return {
    port: httpServer.address().port,
    async stop() {
      await Promise.all([drainRequests(httpServer), liveServer.stop(), maintenance.destroy()]);
      await database.close();
    },
  };
}

/** Stops `server` on the first signal. npm forwards Ctrl-C, so the same signal can come twice. */
export function stopOnSignals(server) {
  let shutdown;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      shutdown ??= server.stop();
    });
  }
}
