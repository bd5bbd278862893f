import { ApiError } from "../errors/apiError.js";
import { authenticateSession } from "../services/sessionService.js";

/** Sets `request.context`, the first argument of every service: the dependencies and the user. */
export function createContextMiddleware(dependencies) {
  return async function attachContext(request, response, next) {
    response.setHeader("Cache-Control", "no-store");
    const token = request.headers.authorization?.replace(/^Bearer +/i, "");
    const user = token ? await authenticateSession(dependencies, token) : undefined;
    request.context = { ...dependencies, user };
    next();
  };
}

export function requireUser(request, _response, next) {
  if (!request.context.user) throw new ApiError("unauthorized", "A bearer token is required");
  next();
}

export function requireModerator(request, _response, next) {
  if (request.context.user?.role !== "moderator") {
    throw new ApiError("forbidden", "The moderator role is required");
  }
  next();
}
