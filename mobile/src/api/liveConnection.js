import { computeBackoffMs } from "@/utils/backoff";

const HEARTBEAT_INTERVAL_MS = 20_000;
const RECONNECT_BACKOFF = { baseMs: 500, maxMs: 30_000 };
const SESSION_ENDED_CODE = 4401;

/**
 * Keeps one socket to `/live` open. `onMessage` gets every event, and the `subscribed` reply of each
 * topic that may have missed events while the socket was down.
 */
export function createLiveConnection({ apiUrl, getToken, onMessage, onSessionEnded }) {
  const subscriberCounts = new Map();
  let socket;
  let timer;
  let failureCount = 0;

  function sendMessage(message) {
    if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
  }

  function disconnect() {
    clearTimeout(timer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = undefined;
  }

  function scheduleReconnect() {
    disconnect();
    failureCount += 1;
    timer = setTimeout(connect, computeBackoffMs(failureCount, RECONNECT_BACKOFF));
  }

  /** Pings after a silent interval, and reconnects after a second one. */
  function restartHeartbeat() {
    clearTimeout(timer);
    timer = setTimeout(() => {
      sendMessage({ type: "ping" });
      timer = setTimeout(scheduleReconnect, HEARTBEAT_INTERVAL_MS);
    }, HEARTBEAT_INTERVAL_MS);
  }

  function connect() {
    disconnect();
    restartHeartbeat();
    let interruptedTopics;
    socket = new WebSocket(`${apiUrl.replace(/^http/, "ws")}/live`);
    socket.onopen = () => {
      interruptedTopics = new Set(subscriberCounts.keys());
      if (getToken()) sendMessage({ type: "authenticate", token: getToken() });
      for (const topic of interruptedTopics) sendMessage({ type: "subscribe", topic });
    };
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      restartHeartbeat();
      const message = JSON.parse(data);
      const isReply = ["subscribed", "error", "pong"].includes(message.type);
      if (!isReply || interruptedTopics.delete(message.topic)) onMessage(message);
    };
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      if (code === SESSION_ENDED_CODE) onSessionEnded();
    };
    // A close event follows every error.
    socket.onerror = () => {};
  }

  /** @returns {() => void} ends this subscription */
  function subscribe(topic) {
    subscriberCounts.set(topic, (subscriberCounts.get(topic) ?? 0) + 1);
    if (subscriberCounts.get(topic) === 1) sendMessage({ type: "subscribe", topic });
    return () => {
      subscriberCounts.set(topic, subscriberCounts.get(topic) - 1);
      if (subscriberCounts.get(topic) > 0) return;
      subscriberCounts.delete(topic);
      sendMessage({ type: "unsubscribe", topic });
    };
  }

  return { connect, disconnect, subscribe };
}
