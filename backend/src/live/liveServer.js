import { WebSocketServer } from "ws";
import { startEventListener } from "./eventListener.js";
import { CLOSE_CODES, createHub } from "./hub.js";
import { handleFrame } from "./messages.js";

const MAX_MESSAGE_BYTES = 1024;
const MAX_MESSAGES_PER_HEARTBEAT = 300;
const CLOSE_TIMEOUT_MS = 2000;

function serveSocket(dependencies, socket) {
  const connection = dependencies.hub.addConnection(socket);
  let hasAnsweredPing = true;
  let messageCount = 0;
  let previousFrame = Promise.resolve();

  const heartbeat = setInterval(() => {
    if (!hasAnsweredPing) return socket.terminate();
    hasAnsweredPing = false;
    messageCount = 0;
    socket.ping();
  }, dependencies.settings.socketHeartbeatMs);

  socket.on("pong", () => {
    hasAnsweredPing = true;
  });
  socket.on("message", (frame) => {
    messageCount += 1;
    if (messageCount > MAX_MESSAGES_PER_HEARTBEAT) {
      return socket.close(CLOSE_CODES.policyViolation, "Too many messages");
    }
    previousFrame = previousFrame.then(() => handleFrame(dependencies, connection, frame));
  });
  socket.on("close", () => clearInterval(heartbeat));
  // ws has already closed the socket with the code for the client's protocol error.
  socket.on("error", () => {});
}

/** Serves `/live` on `httpServer`. */
export async function startLiveServer(httpServer, dependencies) {
  const hub = createHub();
  const socketServer = new WebSocketServer({
    noServer: true,
    path: "/live",
    maxPayload: MAX_MESSAGE_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
    verifyClient: (_information, decide) => decide(listener.isListening(), 503),
  });

  // A client refetches when it reconnects, which recovers the events that it missed.
  function closeAllSockets() {
    for (const socket of socketServer.clients) socket.close(CLOSE_CODES.serviceRestart);
  }

  const listener = await startEventListener(dependencies, {
    onEvent: hub.deliverEvent,
    onDisconnect: closeAllSockets,
  });
  const socketDependencies = { ...dependencies, hub };
  httpServer.on("upgrade", (request, stream, head) => {
    socketServer.handleUpgrade(request, stream, head, (socket) =>
      serveSocket(socketDependencies, socket),
    );
  });

  return {
    async stop() {
      closeAllSockets();
      await listener.stop();
    },
  };
}
