import { once } from "node:events";
import net from "node:net";
import pg from "pg";
import { addCleanup } from "./temporaryResources.js";
import { settings } from "./testServer.js";

/** Starts a TCP proxy to the test database. Interrupting it looks like a restart of PostgreSQL. */
export async function startDatabaseProxy() {
  const { host, port, user, password, database } = new pg.Client(settings.databaseUrl);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isInterrupted = false;

  const proxy = net.createServer({ noDelay: true }, (client) => {
    if (isInterrupted) return client.destroy();
    const upstream = net.connect({ ...target, noDelay: true });
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket.on("error", () => peer.destroy()).pipe(peer);
    }
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  addCleanup(() => proxy.close());

  const credentials = [user, password ?? ""].map(encodeURIComponent).join(":");
  return {
    databaseUrl: `postgres://${credentials}@127.0.0.1:${proxy.address().port}/${database}`,
    interrupt() {
      isInterrupted = true;
      for (const socket of sockets) socket.destroy();
    },
    resume() {
      isInterrupted = false;
    },
  };
}
