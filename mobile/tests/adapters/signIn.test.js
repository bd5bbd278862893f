import { hash } from "node:crypto";
import { openAuthSessionAsync } from "expo-web-browser";
import { Linking } from "react-native";
import { createSignInAdapter } from "@/adapters/signIn";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const adapter = createSignInAdapter({
  apiUrl: "https://api.example",
  clientIds: { google: "web-id", apple: "services-id" },
});

const getRequestUrl = () => new URL(openAuthSessionAsync.mock.lastCall[0]);

function buildReturnUrl(fields) {
  return `cartellino://auth?${new URLSearchParams({ state: getRequestUrl().searchParams.get("state"), ...fields })}`;
}

function answerWith(fields) {
  openAuthSessionAsync.mockImplementation(async () => ({
    type: "success",
    url: buildReturnUrl(fields),
  }));
}

test.each([
  [
    "google",
    "accounts.google.com",
    { client_id: "web-id", response_type: "id_token", scope: "openid profile" },
  ],
  ["apple", "appleid.apple.com", { client_id: "services-id", response_type: "code id_token" }],
])(
  "the %s request posts to the callback and carries the nonce's hash",
  async (provider, host, parameters) => {
    answerWith({ id_token: "token" });

    const { idToken, nonce } = await adapter.requestIdToken(provider);

    expect([idToken, getRequestUrl().host]).toEqual(["token", host]);
    expect(Object.fromEntries(getRequestUrl().searchParams)).toEqual({
      ...parameters,
      redirect_uri: "https://api.example/auth/callback",
      response_mode: "form_post",
      nonce: hash("sha256", nonce),
      state: expect.any(String),
    });
  },
);

test.each(["cancel", "dismiss"])("closing the browser with %s is a cancellation", async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await adapter.requestIdToken("google")).toBeUndefined();
});

test.each(["access_denied", "user_cancelled_authorize"])(
  "the provider's %s is a cancellation",
  async (error) => {
    answerWith({ error });

    expect(await adapter.requestIdToken("apple")).toBeUndefined();
  },
);

test("a response with another state is refused", async () => {
  answerWith({ id_token: "token", state: "other" });

  await expect(adapter.requestIdToken("google")).rejects.toMatchObject({ code: "state_mismatch" });
});

test("a link that arrives just after a dismissal completes the sign-in", async () => {
  openAuthSessionAsync.mockImplementation(async () => {
    const [, handleLink] = Linking.addEventListener.mock.lastCall;
    setTimeout(() => handleLink({ url: buildReturnUrl({ id_token: "late" }) }));
    return { type: "dismiss" };
  });

  expect(await adapter.requestIdToken("google")).toMatchObject({ idToken: "late" });
});

test("only providers with a client id are offered", () => {
  expect(createSignInAdapter({ clientIds: { google: "web-id" } }).providers).toEqual(["google"]);
});
