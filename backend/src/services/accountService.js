import { UsageError } from "../errors/usageError.js";
import { publishEvents } from "../repositories/eventRepository.js";
import * as photoRepository from "../repositories/photoRepository.js";
import * as userRepository from "../repositories/userRepository.js";
import { buildAccountChangedEvent } from "./liveEvents.js";
import { deleteUnusedPhotos } from "./photoService.js";
import { endSessions } from "./sessionService.js";

export function getAccount({ database, user }) {
  return userRepository.findProfile(database, user.id);
}

export function updateAccount({ database, user }, { nickname }) {
  return database.runInTransaction(async (transaction) => {
    await userRepository.updateNickname(transaction, user.id, nickname);
    await publishEvents(transaction, [buildAccountChangedEvent(user.id, "profile")]);
    return userRepository.findProfile(transaction, user.id);
  });
}

export function deleteAccount({ database, mediaStorage, user }) {
  return database.runInTransaction(async (transaction) => {
    await userRepository.lockUser(transaction, user.id);
    const photoKeys = await photoRepository.listUploadedPhotoKeys(transaction, user.id);
    await endSessions(transaction, { userId: user.id });
    await userRepository.deleteUser(transaction, user.id);
    await deleteUnusedPhotos({ transaction, mediaStorage }, photoKeys);
  });
}

/** @param {string} identifier a user id, or a nickname that only one user has */
export function changeRole({ database }, identifier, role) {
  return database.runInTransaction(async (transaction) => {
    const users = await userRepository.listUsersByIdOrNickname(transaction, identifier);
    if (users.length === 0) throw new UsageError(`No user has the id or nickname "${identifier}".`);
    if (users.length > 1) {
      const lines = users.map(({ id, createdAt }) => `  ${id}, created ${createdAt.toISOString()}`);
      throw new UsageError(
        `${users.length} users have the nickname "${identifier}". Pass an id:\n${lines.join("\n")}`,
      );
    }
    const [user] = users;
    await userRepository.updateRole(transaction, user.id, role);
    await publishEvents(transaction, [buildAccountChangedEvent(user.id, "profile")]);
    return user;
  });
}
