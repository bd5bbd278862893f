import { AuthRequest } from "expo-auth-session";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { openAuthSessionAsync } from "expo-web-browser";
import { Linking } from "react-native";

const RETURN_URL = "cartellino://auth";
const LATE_LINK_TIMEOUT_MS = 1000;
const REFUSAL_CODES = ["access_denied", "user_cancelled_authorize"];

const PROVIDERS = {
  apple: {
    authorizationEndpoint: "https://appleid.apple.com/auth/authorize",
    responseType: "code id_token",
    scopes: [],
  },
  google: {
    authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
    responseType: "id_token",
    scopes: ["openid", "profile"],
  },
};

/** @returns {Promise<string | undefined>} the URL that the server's callback page opened */
async function openSystemBrowser(authorizationUrl) {
  let linkUrl;
  const subscription = Linking.addEventListener("url", ({ url }) => {
    if (url.startsWith(RETURN_URL)) linkUrl = url;
  });
  try {
    const result = await openAuthSessionAsync(authorizationUrl, RETURN_URL);
    // Android can report a dismissal just before the link of a successful sign-in arrives.
    if (result.type === "dismiss") {
      await new Promise((resolve) => setTimeout(resolve, LATE_LINK_TIMEOUT_MS));
    }
    return result.url ?? linkUrl;
  } finally {
    subscription.remove();
  }
}

export function createSignInAdapter({ apiUrl, clientIds }) {
  /** @returns {Promise<{ idToken: string, nonce: string } | undefined>} undefined if the user cancels */
  async function requestIdToken(provider) {
    const { authorizationEndpoint, ...flow } = PROVIDERS[provider];
    const nonce = randomUUID();
    const request = new AuthRequest({
      ...flow,
      clientId: clientIds[provider],
      redirectUri: `${apiUrl}/auth/callback`,
      usePKCE: false,
      extraParams: {
        response_mode: "form_post",
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      },
    });
    const returnUrl = await openSystemBrowser(
      await request.makeAuthUrlAsync({ authorizationEndpoint }),
    );
    if (!returnUrl) return undefined;

    const { error, params } = request.parseReturnUrl(returnUrl);
    if (REFUSAL_CODES.includes(error?.code)) return undefined;
    if (error) throw error;
    return { idToken: params.id_token, nonce };
  }

  return {
    providers: Object.keys(PROVIDERS).filter((provider) => clientIds[provider]),
    requestIdToken,
  };
}
