import { MAX_PHOTO_BYTES } from "@cartellino/domain/limits";
import { ApiError } from "../errors/apiError.js";
import { MAX_BODY_BYTES } from "./validation.js";

/** Converts the validator's path, such as `/body/device/id`, to `device.id`. */
function getInvalidField(error) {
  const match = /^\/(?:body|query|params)\/(.+)/.exec(error.errors?.[0]?.path);
  return match?.[1].replaceAll("/", ".");
}

/** Gives a code to the errors of Express, its body parsers and the OpenAPI validator. */
function convertToApiError(error, request) {
  if (error instanceof ApiError) return error;
  if (error.status === 401) return new ApiError("unauthorized", error.message);
  if (error.status === 404 || error.status === 405) return new ApiError("not_found", error.message);
  if (error.status === 413 && request.is("multipart")) {
    return new ApiError(
      "photo_too_large",
      `photo must be one file of at most ${MAX_PHOTO_BYTES} bytes`,
      { field: "photo" },
    );
  }
  if (error.status === 413) {
    return new ApiError("payload_too_large", `The request body exceeds ${MAX_BODY_BYTES} bytes`);
  }
  // The validator reports a truncated multipart body as a 500, before any route runs.
  if (error.status < 500 || (request.is("multipart") && !request.route)) {
    return new ApiError("validation_failed", error.message, { field: getInvalidField(error) });
  }
  return new ApiError("internal_error", "Unexpected server error", { cause: error });
}

export function createErrorHandler(logger) {
  return function handleError(error, request, response, _next) {
    const apiError = convertToApiError(error, request);
    if (apiError.status >= 500) {
      // The operation id is logged in place of the URL, whose query can hold coordinates.
      const operationId = request.openapi?.schema?.operationId;
      logger.error({ error: apiError.cause ?? apiError, operationId }, apiError.message);
    }
    response.status(apiError.status).json(apiError.toJSON());
  };
}
