import { hash, randomBytes } from "node:crypto";
import { ApiError } from "../errors/apiError.js";
import { publishEvents } from "../repositories/eventRepository.js";
import * as sessionRepository from "../repositories/sessionRepository.js";
import * as userRepository from "../repositories/userRepository.js";
import { generateNickname } from "../utils/nickname.js";
import { buildSinglePage } from "../utils/pagination.js";
import { buildAccountChangedEvent, buildSessionEndedEvent } from "./liveEvents.js";

export function hashToken(token) {
  return hash("sha256", token, "buffer");
}

export async function signIn({ database, verifyIdToken }, { provider, idToken, nonce, device }) {
  const identity = await verifyIdToken({ provider, idToken, nonce });
  const token = randomBytes(32).toString("base64url");

  return database.runInTransaction(async (transaction) => {
    if (!(await sessionRepository.consumeNonce(transaction, identity))) {
      throw new ApiError("invalid_id_token", "nonce has already been used", { field: "nonce" });
    }
    const userId = await userRepository.upsertUser(transaction, {
      provider,
      subject: identity.subject,
      nickname: generateNickname(),
    });
    await sessionRepository.insertSession(transaction, {
      tokenHash: hashToken(token),
      userId,
      device,
    });
    await publishEvents(transaction, [buildAccountChangedEvent(userId, "devices")]);
    return { token, user: await userRepository.findProfile(transaction, userId) };
  });
}

/** @returns {Promise<{ id: string, role: string, deviceId: string }>} */
export async function authenticateSession({ database }, token) {
  const session = await sessionRepository.findSessionUser(database, hashToken(token));
  if (!session) throw new ApiError("unauthorized", "The session token is not valid");
  const { isLastSeenStale, ...user } = session;
  if (isLastSeenStale) {
    await sessionRepository.updateLastSeen(database, { userId: user.id, deviceId: user.deviceId });
  }
  return user;
}

export async function listDevices({ database, user }) {
  return buildSinglePage(
    await sessionRepository.listDevices(database, {
      userId: user.id,
      currentDeviceId: user.deviceId,
    }),
  );
}

/** Ends the sessions of one device, or of every device when `deviceId` is undefined. */
export async function endSessions(transaction, { userId, deviceId }) {
  const tokenHashes = await sessionRepository.deleteDevices(transaction, { userId, deviceId });
  await publishEvents(transaction, [
    ...tokenHashes.map(buildSessionEndedEvent),
    buildAccountChangedEvent(userId, "devices"),
  ]);
}

export function signOutDevice({ database, user }, deviceId) {
  return database.runInTransaction((transaction) =>
    endSessions(transaction, { userId: user.id, deviceId }),
  );
}
