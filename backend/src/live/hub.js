export const CLOSE_CODES = { policyViolation: 1008, serviceRestart: 1012, sessionEnded: 4401 };

const MAX_BUFFERED_BYTES = 256 * 1024;

/**
 * @typedef {object} Connection
 * @property {import("ws").WebSocket} socket
 * @property {Set<string>} topics
 * @property {string} [userId]
 * @property {string} [tokenHash]
 */

/** Sends a frame, or drops a client that does not read what it has been sent. */
export function sendFrame({ socket }, frame) {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
}

/** Keeps the connections of this instance by topic, and delivers events to them. */
export function createHub() {
  /** @type {Set<Connection>} */
  const connections = new Set();
  /** @type {Map<string, Set<Connection>>} */
  const subscribersByKey = new Map();

  const buildKey = (topic, userId) => (topic === "account" ? `account:${userId}` : topic);

  function addSubscription(connection, topic) {
    if (!connections.has(connection)) return;
    const key = buildKey(topic, connection.userId);
    if (!subscribersByKey.has(key)) subscribersByKey.set(key, new Set());
    subscribersByKey.get(key).add(connection);
    connection.topics.add(topic);
  }

  function removeSubscription(connection, topic) {
    if (!connection.topics.delete(topic)) return;
    const key = buildKey(topic, connection.userId);
    subscribersByKey.get(key).delete(connection);
    if (subscribersByKey.get(key).size === 0) subscribersByKey.delete(key);
  }

  function clearSubscriptions(connection) {
    for (const topic of connection.topics) removeSubscription(connection, topic);
  }

  function addConnection(socket) {
    const connection = { socket, topics: new Set() };
    connections.add(connection);
    socket.on("close", () => {
      connections.delete(connection);
      clearSubscriptions(connection);
    });
    return connection;
  }

  function closeSession(tokenHash) {
    for (const connection of connections) {
      if (connection.tokenHash === tokenHash) connection.socket.close(CLOSE_CODES.sessionEnded);
    }
  }

  function deliverEvent({ message, recipientId, endedTokenHash }) {
    if (endedTokenHash) return closeSession(endedTokenHash);
    const subscribers = subscribersByKey.get(buildKey(message.topic, recipientId));
    if (!subscribers) return;
    const frame = Buffer.from(JSON.stringify(message));
    for (const connection of subscribers) {
      if (!recipientId || connection.userId === recipientId) sendFrame(connection, frame);
    }
  }

  return { addConnection, addSubscription, removeSubscription, clearSubscriptions, deliverEvent };
}
