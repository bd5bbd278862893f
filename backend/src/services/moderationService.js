import { ApiError } from "../errors/apiError.js";
import * as flagRepository from "../repositories/flagRepository.js";
import * as moderationRepository from "../repositories/moderationRepository.js";
import { INTEGER_SCHEMA, INTEGER_SORT_KEY, buildPage, decodeCursor } from "../utils/pagination.js";
import { MODERATION_TARGETS } from "./moderationTargets.js";

const QUEUE_SORT_KEY = INTEGER_SORT_KEY.keys({ priority: INTEGER_SCHEMA });
const STATUS_BY_ACTION = { hide: "hidden", restore: "active" };

export async function listQueue({ database }, { state, cursor, limit }) {
  const after = decodeCursor(cursor, QUEUE_SORT_KEY);
  const rows = await moderationRepository.listQueue(database, {
    state,
    after,
    rowCount: limit + 1,
  });
  return {
    ...buildPage(rows, limit),
    openCount: await moderationRepository.countOpenTargets(database),
  };
}

export async function findFlagTarget(database, flagId) {
  const flag = await flagRepository.findFlag(database, flagId);
  if (!flag) throw new ApiError("not_found", `No flag has the id ${flagId}`, { field: "id" });
  return { targetType: flag.targetType, targetId: flag.targetId };
}

/** @param {{ action: "hide" | "restore" | "merge", mergedInto?: string }} decision */
export function moderateTarget({ database, user }, flagId, { action, mergedInto }) {
  return database.runInTransaction(async (transaction) => {
    const target = await findFlagTarget(transaction, flagId);
    const { lockTarget, changeStatus, mergeTarget } = MODERATION_TARGETS[target.targetType];
    const row = await lockTarget(transaction, { user, targetId: target.targetId, mergedInto });
    if (row.status === "merged" || row.status === "withdrawn") {
      throw new ApiError(
        "target_unavailable",
        `The target's status is ${row.status}, which is final`,
      );
    }

    if (action === "merge") await mergeTarget(transaction, row, mergedInto);
    else await changeStatus(transaction, row, STATUS_BY_ACTION[action]);

    await flagRepository.resolveFlags(transaction, target);
    await moderationRepository.insertAction(transaction, {
      moderatorId: user.id,
      action,
      target,
      mergedInto,
    });
  });
}
