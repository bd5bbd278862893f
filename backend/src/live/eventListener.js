import pg from "pg";
import { listenForEvents } from "../repositories/eventRepository.js";

const RECONNECT_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 15_000;
const TIMEOUT_MS = 5000;

/**
 * Keeps one connection listening for the events of every instance. Events are lost while it is down,
 * which `onDisconnect` reports.
 */
export async function startEventListener({ settings, logger }, { onEvent, onDisconnect }) {
  let activeClient;
  let isListening = false;
  let timer;

  function handleFailure(client, error) {
    if (client !== activeClient) return;
    if (isListening) logger.warn({ error }, "Event listener disconnected");
    activeClient = undefined;
    isListening = false;
    clearTimeout(timer);
    timer = setTimeout(connectClient, RECONNECT_DELAY_MS);
    client.end();
    onDisconnect();
  }

  // Repeating LISTEN detects a connection that has failed silently.
  async function renewListening(client) {
    await listenForEvents(client);
    if (client !== activeClient) return;
    isListening = true;
    timer = setTimeout(
      () => renewListening(client).catch((error) => handleFailure(client, error)),
      HEARTBEAT_INTERVAL_MS,
    );
  }

  async function connectClient() {
    const client = new pg.Client({
      connectionString: settings.databaseUrl,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    activeClient = client;
    client.on("error", (error) => handleFailure(client, error));
    client.on("notification", ({ payload }) => onEvent(JSON.parse(payload)));
    try {
      await client.connect();
      await renewListening(client);
    } catch (error) {
      handleFailure(client, error);
    }
  }

  await connectClient();
  return {
    isListening: () => isListening,
    async stop() {
      const client = activeClient;
      activeClient = undefined;
      isListening = false;
      clearTimeout(timer);
      await client?.end();
    },
  };
}
