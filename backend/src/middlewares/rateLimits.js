import { rateLimit } from "express-rate-limit";
import { ApiError } from "../errors/apiError.js";

const isRead = (request) => request.method === "GET" || request.method === "HEAD";

function createLimiter(limit, description, options) {
  return rateLimit({
    windowMs: 60_000,
    limit,
    legacyHeaders: false,
    // X-Forwarded-For is ignored on purpose unless TRUSTED_PROXIES names the sender.
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler(request, response, next) {
      const delaySeconds = Math.ceil((request.rateLimit.resetTime - Date.now()) / 1000);
      response.setHeader("Retry-After", Math.max(1, delaySeconds));
      next(new ApiError("rate_limited", `The limit is ${limit} ${description} per minute`));
    },
    ...options,
  });
}

/** Limits requests by client address. It runs before authentication, which costs a query. */
export function createAddressLimiter({ readLimitPerMinute, signInLimitPerMinute }) {
  const limitReads = createLimiter(readLimitPerMinute, "reads");
  const limitSignIns = createLimiter(signInLimitPerMinute, "sign-in requests");
  const limitUnauthorizedWrites = createLimiter(readLimitPerMinute, "unauthorized writes", {
    skipSuccessfulRequests: true,
    requestWasSuccessful: (request) => Boolean(request.context?.user),
  });
  return function limitByAddress(request, response, next) {
    if (isRead(request)) return limitReads(request, response, next);
    if (/^\/auth\//i.test(request.path)) return limitSignIns(request, response, next);
    return limitUnauthorizedWrites(request, response, next);
  };
}

export function createUserLimiter({ writeLimitPerMinute }) {
  const limitWrites = createLimiter(writeLimitPerMinute, "writes", {
    keyGenerator: (request) => request.context.user.id,
  });
  return function limitByUser(request, response, next) {
    if (isRead(request) || !request.context.user) return next();
    return limitWrites(request, response, next);
  };
}
