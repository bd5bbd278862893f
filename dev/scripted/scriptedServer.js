import { once } from "node:events";
import express from "express";
import { WebSocketServer } from "ws";

/**
 * @typedef {object} Script
 * @property {Record<string, { status?: number, body?: object, isHanging?: boolean }>} responses by
 *   "METHOD /express/path"; the first match answers
 * @property {Record<string, object[]>} [events] by topic; they follow each subscription to it
 */

function replayEvents(socket, events) {
  socket.on("message", (frame) => {
    const { type, topic } = JSON.parse(frame);
    const replies = {
      ping: [{ type: "pong" }],
      subscribe: [{ type: "subscribed" }, ...(events[topic] ?? [])],
    };
    for (const reply of replies[type] ?? []) socket.send(JSON.stringify({ ...reply, topic }));
  });
}

/**
 * Starts an in-memory HTTP and WebSocket server that replays `script`. It holds no business rule.
 * @param {Script} script
 */
export async function startScriptedServer({ responses, events = {} }) {
  const requests = [];
  const app = express();
  app.use((request, response, next) => {
    response.set({
      "Access-Control-Allow-Origin": "*",
      "Access-Control-Allow-Methods": "*",
      "Access-Control-Allow-Headers": "authorization, content-type",
    });
    if (request.method === "OPTIONS") return response.end();
    requests.push(`${request.method} ${request.path}`);
    next();
  });
  for (const route of Object.keys(responses)) {
    const [method, path] = route.split(" ");
    app[method.toLowerCase()](path, (_request, response) => {
      const { status = 200, body, isHanging } = responses[route];
      if (!isHanging) response.status(status).json(body);
    });
  }

  const server = app.listen(0, "127.0.0.1");
  const socketServer = new WebSocketServer({ server }).on("connection", (socket) =>
    replayEvents(socket, events),
  );
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    async stop() {
      for (const socket of socketServer.clients) socket.terminate();
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
