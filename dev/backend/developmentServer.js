import { createFileStorage } from "../../backend/src/adapters/fileStorage.js";
import { createDatabase } from "../../backend/src/database/database.js";
import { applyMigrations } from "../../backend/src/database/migrations.js";
import { createDatabaseIfMissing } from "../../backend/src/database/provisioning.js";
import { createLogger } from "../../backend/src/logger.js";
import { startServer } from "../../backend/src/server.js";
import { seedDemoData } from "./seed/demoData.js";
import { seedFixedRecords } from "./seed/fixedRecords.js";
import { verifyTestToken } from "./testVerifier.js";

/** Creates, migrates and seeds the database, then starts the real server with test sign-in. */
export async function startDevelopmentServer(settings, { hasDemoData }) {
  await createDatabaseIfMissing(settings.databaseUrl);
  await applyMigrations(settings.databaseUrl);
  const logger = createLogger(settings.logLevel);
  const mediaStorage = await createFileStorage(settings.mediaDirectory);

  const database = createDatabase(settings, logger);
  await seedFixedRecords({ database, mediaStorage });
  if (hasDemoData) await seedDemoData({ database, mediaStorage });
  await database.close();

  return startServer({
    settings: { ...settings, corsOrigin: "*" },
    logger,
    mediaStorage,
    verifyIdToken: verifyTestToken,
  });
}
