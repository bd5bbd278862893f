import { isTransientError } from "@/api/httpClient";
import { computeBackoffMs } from "@/utils/backoff";

const MAX_ATTEMPTS = 10;

const RETRY_BACKOFF = { baseMs: 2000, maxMs: 5 * 60_000 };

/** Returns the fields of `entry` that change after a failed attempt. */
export function computeFailureUpdate(entry, error) {
  const attempts = entry.attempts + 1;
  if (!isTransientError(error) || attempts >= MAX_ATTEMPTS) {
    return { attempts, errorCode: error.code ?? "internal_error" };
  }
  const delayMs = Math.max(computeBackoffMs(attempts, RETRY_BACKOFF), error.retryAfterMs ?? 0);
  return { attempts, nextAttemptAt: Date.now() + delayMs };
}
