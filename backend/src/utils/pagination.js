import Joi from "joi";
import { ApiError } from "../errors/apiError.js";

export const ID_SCHEMA = Joi.string().pattern(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const TEXT_SCHEMA = Joi.string().allow("").pattern(/\0/, { invert: true });
export const INTEGER_SCHEMA = Joi.number().integer();

export const INTEGER_SORT_KEY = Joi.object({ value: INTEGER_SCHEMA, id: ID_SCHEMA });
export const NUMBER_SORT_KEY = Joi.object({ value: Joi.number(), id: ID_SCHEMA });
export const TEXT_SORT_KEY = Joi.object({ value: TEXT_SCHEMA, id: ID_SCHEMA });

/**
 * @param {string | undefined} cursor
 * @param {Joi.Schema} schema the shape of the sort key that `cursor` must hold
 */
export function decodeCursor(cursor, schema) {
  if (cursor === undefined) return undefined;
  try {
    const sortKey = JSON.parse(Buffer.from(cursor, "base64url").toString());
    return Joi.attempt(sortKey, schema, { presence: "required", convert: false });
  } catch {
    throw new ApiError("validation_failed", "cursor is not a nextCursor of this list", {
      field: "cursor",
    });
  }
}

/**
 * Builds a list response from a query that asked for `limit + 1` rows.
 * @param {{ item: object, sortKey: unknown }[]} rows
 */
export function buildPage(rows, limit) {
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(rows[limit - 1].sortKey)).toString("base64url")
      : null;
  return { items: rows.slice(0, limit).map(({ item }) => item), nextCursor };
}

export function buildSinglePage(items) {
  return { items, nextCursor: null };
}
