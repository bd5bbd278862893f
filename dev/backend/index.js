import os from "node:os";
import path from "node:path";
import { runCommand } from "../../backend/src/commands/runCommand.js";
import { stopOnSignals } from "../../backend/src/server.js";
import { loadEnvironment, parseSettings } from "../../backend/src/settings.js";
import { startDevelopmentServer } from "./developmentServer.js";

await runCommand(async () => {
  const settings = parseSettings({
    MEDIA_DIRECTORY: path.join(os.tmpdir(), "cartellino-media"),
    ...loadEnvironment(),
  });
  const server = await startDevelopmentServer(settings, { hasDemoData: true });
  stopOnSignals(server);
  console.log(`Development backend, with test sign-in: http://localhost:${server.port}`);
});
