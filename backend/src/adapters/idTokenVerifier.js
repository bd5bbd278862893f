import { hash } from "node:crypto";
import { createRemoteJWKSet, errors, jwtVerify } from "jose";
import { ApiError } from "../errors/apiError.js";

const PROVIDERS = {
  google: {
    issuer: ["https://accounts.google.com", "accounts.google.com"],
    jwksUrl: "https://www.googleapis.com/oauth2/v3/certs",
  },
  apple: { issuer: "https://appleid.apple.com", jwksUrl: "https://appleid.apple.com/auth/keys" },
};

// The generic code is what jose throws for a key set response that is not 200 or not JSON.
const KEY_SET_ERROR_CODES = ["ERR_JOSE_GENERIC", "ERR_JWKS_TIMEOUT", "ERR_JWKS_INVALID"];

function throwTranslatedError(error) {
  if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)) {
    throw new ApiError("invalid_id_token", `idToken is not valid: ${error.message}`, {
      field: "idToken",
    });
  }
  throw new ApiError("service_unavailable", "The provider's key set is unreachable", {
    cause: error,
  });
}

/**
 * @param {{ google?: string, apple?: string }} clientIds the expected audience of each provider
 * @returns {(input: { provider: string, idToken: string, nonce: string }) =>
 *   Promise<{ subject: string, nonceHash: Buffer, expiresAt: Date }>}
 */
export function createIdTokenVerifier(clientIds, providers = PROVIDERS) {
  const keySets = Object.fromEntries(
    Object.entries(providers).map(([name, { jwksUrl }]) => [
      name,
      createRemoteJWKSet(new URL(jwksUrl)),
    ]),
  );

  return async function verifyIdToken({ provider, idToken, nonce }) {
    // jose skips the audience check when `audience` is undefined.
    const audience = clientIds[provider];
    if (!audience) {
      throw new ApiError("provider_not_configured", `provider ${provider} has no client id`, {
        field: "provider",
      });
    }
    const { payload } = await jwtVerify(idToken, keySets[provider], {
      issuer: providers[provider].issuer,
      audience,
      algorithms: ["RS256"],
      requiredClaims: ["sub", "exp", "nonce"],
    }).catch(throwTranslatedError);

    const nonceHash = hash("sha256", nonce, "buffer");
    if (payload.nonce !== nonceHash.toString("hex")) {
      throw new ApiError("invalid_id_token", "nonce does not match idToken", { field: "nonce" });
    }
    return { subject: payload.sub, nonceHash, expiresAt: new Date(payload.exp * 1000) };
  };
}
