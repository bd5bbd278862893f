import { createFileStorage } from "./adapters/fileStorage.js";
import { createIdTokenVerifier } from "./adapters/idTokenVerifier.js";
import { runCommand } from "./commands/runCommand.js";
import { createLogger } from "./logger.js";
import { startServer, stopOnSignals } from "./server.js";
import { loadEnvironment, parseSettings } from "./settings.js";

await runCommand(async () => {
  const settings = parseSettings(loadEnvironment());
  const logger = createLogger(settings.logLevel);
  if (!Object.values(settings.clientIds).some(Boolean)) {
    logger.warn("Neither GOOGLE_CLIENT_ID nor APPLE_CLIENT_ID is set: every sign-in is refused");
  }
  const server = await startServer({
    settings,
    logger,
    mediaStorage: await createFileStorage(settings.mediaDirectory),
    verifyIdToken: createIdTokenVerifier(settings.clientIds),
  });
  stopOnSignals(server);
  logger.info({ host: settings.host, port: server.port }, "Listening");
});
