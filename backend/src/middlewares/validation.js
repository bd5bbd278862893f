import path from "node:path";
import { MAX_PHOTO_BYTES } from "@cartellino/domain/limits";
import { cleanText } from "@cartellino/domain/text";
import express from "express";
import OpenApiValidator from "express-openapi-validator";

export const MAX_BODY_BYTES = 16 * 1024;

function cleanJsonValue(_key, value) {
  return typeof value === "string" ? cleanText(value) : value;
}

/** Parses the request body and validates the whole request against `openapi.yaml`. */
export function createValidation({ validateResponses = false }) {
  return [
    express.json({ limit: MAX_BODY_BYTES, reviver: cleanJsonValue }),
    express.urlencoded({ limit: MAX_BODY_BYTES }),
    ...OpenApiValidator.middleware({
      apiSpec: path.join(import.meta.dirname, "../../openapi.yaml"),
      validateResponses,
      ajvFormats: { mode: "full" },
      fileUploader: { limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 } },
    }),
  ];
}
