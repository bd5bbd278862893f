import { create as createAxios, isCancel } from "axios";

const REQUEST_TIMEOUT_MS = 15_000;

/** A failed request. `status` is undefined when no response arrived. */
class RequestError extends Error {
  constructor({ response, message }) {
    super(response?.data?.message ?? message);
    this.status = response?.status;
    this.body = response?.data;
    this.code = response?.data?.code ?? "network_error";
    this.retryAfterMs = 1000 * (Number(response?.headers["retry-after"]) || 0);
  }
}

/** Tests whether the same request can succeed later. Any other 4xx is the server's final answer. */
export function isTransientError({ status }) {
  return !(status >= 400 && status < 500) || status === 408 || status === 429;
}

export function isNotFoundError(error) {
  return error?.status === 404;
}

export function buildAuthorizationHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function createHttpClient({
  apiUrl,
  getToken,
  onUnauthorized,
  timeoutMs = REQUEST_TIMEOUT_MS,
}) {
  const httpClient = createAxios({
    baseURL: apiUrl,
    timeout: timeoutMs,
    // A Wi-Fi sign-in page answers 200 with HTML, which must not count as a saved write.
    responseType: "json",
    transitional: { silentJSONParsing: false },
  });
  httpClient.interceptors.request.use((request) => {
    request.headers.set(buildAuthorizationHeaders(getToken()));
    return request;
  });
  httpClient.interceptors.response.use(undefined, (error) => {
    if (isCancel(error)) throw error;
    const requestError = new RequestError(error);
    // A late answer to an earlier session's request must not end the current session.
    const hasCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (requestError.code === "unauthorized" && hasCurrentToken) onUnauthorized();
    throw requestError;
  });
  return httpClient;
}
