import Joi from "joi";
import { ApiError } from "../errors/apiError.js";
import { buildProductTopic } from "../services/liveEvents.js";
import { findVisibleProduct } from "../services/productAccess.js";
import { authenticateSession, hashToken } from "../services/sessionService.js";
import { CLOSE_CODES, sendFrame } from "./hub.js";

const MAX_SUBSCRIPTIONS = 50;

const MESSAGE_SCHEMA = Joi.alternatives(
  Joi.object({ type: "ping" }),
  Joi.object({ type: "authenticate", token: Joi.string() }),
  Joi.object({
    type: Joi.valid("subscribe", "unsubscribe"),
    topic: Joi.string()
      .lowercase()
      .pattern(/^(account|stores|product:[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})$/),
  }),
).prefs({ presence: "required" });

function parseMessage(frame) {
  try {
    return Joi.attempt(JSON.parse(frame), MESSAGE_SCHEMA);
  } catch {
    throw new ApiError("validation_failed", "The frame is not a LiveClientMessage");
  }
}

/** Checks access to `topic`. The topic of a merged product resolves to that of its survivor. */
async function resolveTopic(database, { userId }, topic) {
  if (topic === "account" && !userId) {
    throw new ApiError("unauthorized", "The account topic requires a token");
  }
  const [, productId] = topic.split(":");
  if (!productId) return topic;
  // A hidden product can be followed, so that an open screen learns of its restoration.
  const product = await findVisibleProduct(database, { id: userId }, productId, {
    includeHidden: true,
  });
  return buildProductTopic(product.id);
}

const MESSAGE_HANDLERS = {
  ping: () => ({ type: "pong" }),

  async authenticate({ database, hub }, connection, { token }) {
    // Set before the lookup, so that a sign-out that commits meanwhile closes this socket.
    connection.tokenHash = hashToken(token).toString("hex");
    const user = await authenticateSession({ database }, token);
    if (connection.userId && connection.userId !== user.id) hub.clearSubscriptions(connection);
    connection.userId = user.id;
  },

  async subscribe({ database, hub }, connection, { topic }) {
    if (connection.topics.size >= MAX_SUBSCRIPTIONS && !connection.topics.has(topic)) {
      throw new ApiError("subscription_limit_reached", `The limit is ${MAX_SUBSCRIPTIONS} topics`);
    }
    hub.addSubscription(connection, await resolveTopic(database, connection, topic));
    return { type: "subscribed", topic };
  },

  unsubscribe: ({ hub }, connection, { topic }) => hub.removeSubscription(connection, topic),
};

/** Handles one client frame and sends its reply. It never rejects. */
export async function handleFrame(dependencies, connection, frame) {
  let message;
  try {
    message = parseMessage(frame);
    const reply = await MESSAGE_HANDLERS[message.type](dependencies, connection, message);
    if (reply) sendFrame(connection, JSON.stringify(reply));
  } catch (error) {
    if (!(error.status < 500)) {
      dependencies.logger.error({ error }, "Socket message failed");
      connection.socket.close(CLOSE_CODES.serviceRestart);
      return;
    }
    sendFrame(
      connection,
      JSON.stringify({ type: "error", topic: message?.topic, code: error.code }),
    );
    if (message?.type === "authenticate") connection.socket.close(CLOSE_CODES.sessionEnded);
  }
}
