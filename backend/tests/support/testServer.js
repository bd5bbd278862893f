// Importing this module gives the test file a migrated database and a running server of its own.

import { randomBytes, randomUUID } from "node:crypto";
import supertest from "supertest";
import { createFileStorage } from "../../src/adapters/fileStorage.js";
import { createDatabase } from "../../src/database/database.js";
import { applyMigrations } from "../../src/database/migrations.js";
import { createLogger } from "../../src/logger.js";
import { updateRole } from "../../src/repositories/userRepository.js";
import { startServer } from "../../src/server.js";
import { parseSettings } from "../../src/settings.js";
import {
  addCleanup,
  createTemporaryDatabase,
  createTemporaryDirectory,
} from "./temporaryResources.js";

const UNLIMITED = 1_000_000;

export const settings = {
  ...parseSettings({
    DATABASE_URL: await createTemporaryDatabase(),
    MEDIA_DIRECTORY: await createTemporaryDirectory(),
    DATABASE_POOL_SIZE: 5,
    HOST: "127.0.0.1",
    PORT: 0,
    READ_LIMIT_PER_MINUTE: UNLIMITED,
    WRITE_LIMIT_PER_MINUTE: UNLIMITED,
    SIGN_IN_LIMIT_PER_MINUTE: UNLIMITED,
  }),
  validateResponses: true,
};
await applyMigrations(settings.databaseUrl);

export const mediaStorage = await createFileStorage(settings.mediaDirectory);
export const database = createDatabase(
  { ...settings, queryTimeoutMs: 60_000 },
  createLogger("silent"),
);
addCleanup(database.close);

async function acceptAnyIdToken({ idToken }) {
  return { subject: idToken, nonceHash: randomBytes(32), expiresAt: new Date() };
}

/** Starts another instance on the same database. */
export async function startInstance({
  verifyIdToken = acceptAnyIdToken,
  logger = createLogger("error"),
  ...overrides
} = {}) {
  const instance = await startServer({
    settings: { ...settings, ...overrides },
    logger,
    mediaStorage,
    verifyIdToken,
  });
  addCleanup(instance.stop);
  const url = `http://127.0.0.1:${instance.port}`;
  return { url, guest: supertest.agent(url) };
}

export const server = await startInstance();
export const { guest } = server;

export function buildSignInInput({
  subject = randomUUID(),
  deviceId = randomUUID(),
  ...fields
} = {}) {
  const device = { id: deviceId, platform: "ios", name: "iPhone 15" };
  return { provider: "google", idToken: subject, nonce: randomUUID(), device, ...fields };
}

/** Returns a supertest agent that sends `token`. */
export function createClient(url, token) {
  return supertest.agent(url).auth(token, { type: "bearer" });
}

/** Returns a signed-in client that also has the `user`, `token`, `subject` and `deviceId` of its session. */
export async function signIn({ instance = server, ...options } = {}) {
  const input = buildSignInInput(options);
  const { body } = await instance.guest.post("/auth/social").send(input).expect(200);
  return Object.assign(createClient(instance.url, body.token), body, {
    subject: input.idToken,
    deviceId: input.device.id,
  });
}

export async function signInModerator() {
  const moderator = await signIn();
  await updateRole(database, moderator.user.id, "moderator");
  return moderator;
}
