import { randomBytes } from "node:crypto";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { after } from "node:test";
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from "../../src/database/provisioning.js";
import { loadEnvironment, parseSettings } from "../../src/settings.js";

const cleanups = [];

// This runs once the tests declared so far have ended, so a file must not await between declarations.
after(async () => {
  for (const runCleanup of cleanups.reverse()) await runCleanup();
});

/** Runs `runCleanup` after the tests of the file, before the cleanups that were added earlier. */
export function addCleanup(runCleanup) {
  cleanups.push(runCleanup);
}

/** @returns {Promise<string>} the URL of an empty database on the server of `DATABASE_URL` */
export async function createTemporaryDatabase() {
  const name = `cartellino_test_${randomBytes(6).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(parseSettings(loadEnvironment()).databaseUrl, name);
  await createDatabaseIfMissing(databaseUrl);
  addCleanup(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

export async function createTemporaryDirectory() {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), "cartellino-test-"));
  addCleanup(() => fs.rm(directory, { recursive: true }));
  return directory;
}
