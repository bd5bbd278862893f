// The backend of the app's tests and screenshots, on a database and a media directory of its own.
// It prints its address, and deletes both when it is terminated.

import { randomBytes } from "node:crypto";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { runCommand } from "../../backend/src/commands/runCommand.js";
import { dropDatabase, replaceDatabaseName } from "../../backend/src/database/provisioning.js";
import { stopOnSignals } from "../../backend/src/server.js";
import { loadEnvironment, parseSettings } from "../../backend/src/settings.js";
import { startDevelopmentServer } from "./developmentServer.js";

const UNLIMITED = 1_000_000;

await runCommand(async () => {
  const { databaseUrl } = parseSettings(loadEnvironment());
  const settings = parseSettings({
    DATABASE_URL: replaceDatabaseName(
      databaseUrl,
      `cartellino_test_${randomBytes(6).toString("hex")}`,
    ),
    MEDIA_DIRECTORY: await fs.mkdtemp(path.join(os.tmpdir(), "cartellino-test-")),
    HOST: "127.0.0.1",
    PORT: 0,
    READ_LIMIT_PER_MINUTE: UNLIMITED,
    WRITE_LIMIT_PER_MINUTE: UNLIMITED,
    SIGN_IN_LIMIT_PER_MINUTE: UNLIMITED,
  });
  const server = await startDevelopmentServer(settings, {
    hasDemoData: process.argv.includes("--demo-data"),
  });
  stopOnSignals({
    async stop() {
      await server.stop();
      await dropDatabase(settings.databaseUrl);
      await fs.rm(settings.mediaDirectory, { recursive: true });
    },
  });
  console.log(`http://127.0.0.1:${server.port}`);
});
