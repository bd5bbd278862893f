import { on, once } from "node:events";
import { WebSocket } from "ws";
import { addCleanup } from "./temporaryResources.js";
import { server } from "./testServer.js";

export async function openSocket({ url = server.url, token, ...socketOptions } = {}) {
  const socket = new WebSocket(`${url}/live`, socketOptions);
  const frames = on(socket, "message");
  const closeCode = new Promise((resolve) => socket.on("close", resolve));
  await once(socket, "open");
  addCleanup(() => socket.terminate());

  const sendMessage = (message) => socket.send(JSON.stringify(message));
  const readMessage = async () => JSON.parse((await frames.next()).value[0]);
  if (token) sendMessage({ type: "authenticate", token });
  return {
    socket,
    closeCode,
    sendMessage,
    readMessage,
    subscribe(topic) {
      sendMessage({ type: "subscribe", topic });
      return readMessage();
    },
  };
}

export async function followTopic(topic, options) {
  const client = await openSocket(options);
  const reply = await client.subscribe(topic);
  if (reply.type !== "subscribed") {
    throw new Error(`Subscription to ${topic} failed with ${reply.code}`);
  }
  return client;
}
