import assert from "node:assert/strict";
import { test } from "node:test";
import { hash, randomUUID } from "node:crypto";
import { SignJWT, UnsecuredJWT, generateKeyPair } from "jose";
import { createIdTokenVerifier } from "../src/adapters/idTokenVerifier.js";
import { createLogger } from "../src/logger.js";
import { assertError, getBody } from "./support/fixtures.js";
import { CLIENT_IDS, startIdentityProvider } from "./support/identityProvider.js";
import { buildSignInInput, createClient, server, startInstance } from "./support/testServer.js";

const identityProvider = await startIdentityProvider();
const otherKeyPair = await generateKeyPair("RS256");

function startVerifyingInstance({
  clientIds = CLIENT_IDS,
  jwksUrl = identityProvider.jwksUrl,
} = {}) {
  const endpoints = { issuer: identityProvider.issuer, jwksUrl };
  const verifyIdToken = createIdTokenVerifier(clientIds, { google: endpoints, apple: endpoints });
  return startInstance({ verifyIdToken, logger: createLogger("silent") });
}

const instance = await startVerifyingInstance();
const postSignIn = (fields, target = instance) =>
  target.guest.post("/auth/social").send(buildSignInInput(fields));
const postCallback = (fields) =>
  instance.guest.post("/auth/callback").type("form").send(fields).expect(200);
const readAppLink = ({ text }) => new URL(/href="([^"]+)"/.exec(text)[1].replaceAll("&amp;", "&"));

async function issueCredentials({ claims, signingKey = identityProvider.privateKey } = {}) {
  const nonce = randomUUID();
  const payload = {
    iss: identityProvider.issuer,
    aud: CLIENT_IDS.google,
    sub: "maria",
    nonce: hash("sha256", nonce),
    exp: Math.floor(Date.now() / 1000) + 600,
    ...claims,
  };
  const idToken = signingKey
    ? await new SignJWT(payload).setProtectedHeader({ alg: "RS256" }).sign(signingKey)
    : new UnsecuredJWT(payload).encode();
  return { idToken, nonce };
}

for (const provider of ["google", "apple"]) {
  test(`the ${provider} flow goes from the provider through the callback to a session`, async () => {
    const nonce = randomUUID();
    const formFields = await identityProvider.authorizeUser(provider, {
      login_hint: "maria",
      state: "state-1",
      nonce: hash("sha256", nonce),
    });
    const { searchParams } = readAppLink(await postCallback(formFields));

    const { body } = await postSignIn({
      provider,
      nonce,
      idToken: searchParams.get("id_token"),
    }).expect(200);

    assert.deepEqual(await getBody(createClient(instance.url, body.token), "/me"), body.user);
  });
}

for (const [description, options] of Object.entries({
  "another signing key": { signingKey: otherKeyPair.privateKey },
  "no signature": { signingKey: null },
  "another issuer": { claims: { iss: "https://other.example" } },
  "another audience": { claims: { aud: CLIENT_IDS.apple } },
  "a past expiry": { claims: { exp: 1 } },
  "no expiry": { claims: { exp: undefined } },
  "another nonce": { claims: { nonce: hash("sha256", "other") } },
  "no nonce": { claims: { nonce: undefined } },
})) {
  test(`an ID token with ${description} is refused`, async () => {
    assertError(await postSignIn(await issueCredentials(options)), 401, "invalid_id_token");
  });
}

test("a nonce is accepted once", async () => {
  const credentials = await issueCredentials();

  const responses = await Promise.all([postSignIn(credentials), postSignIn(credentials)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401]);
});

test("a provider without a client id refuses a valid token", async () => {
  const appleOnly = await startVerifyingInstance({ clientIds: { apple: CLIENT_IDS.apple } });

  assertError(
    await postSignIn(await issueCredentials(), appleOnly),
    401,
    "provider_not_configured",
  );
});

test("an unavailable key set gives 503", async () => {
  const withoutKeys = await startVerifyingInstance({ jwksUrl: `${server.url}/no-keys` });

  assertError(await postSignIn(await issueCredentials(), withoutKeys), 503, "service_unavailable");
});

test("the callback forwards only its three fields, to the fixed address", async () => {
  const response = await postCallback({
    state: "s",
    error: "access_denied",
    code: "c",
    redirect_uri: "https://other.example",
  });

  assert.equal(readAppLink(response).href, "cartellino://auth?state=s&error=access_denied");
});

test("the callback page keeps markup in a field as text", async () => {
  const state = '"><script>alert(1)</script>';

  const response = await postCallback({ state });

  assert.deepEqual(
    [response.text.includes("<script>"), readAppLink(response).searchParams.get("state")],
    [false, state],
  );
});

test("the callback page is not cached", async () => {
  assert.equal((await postCallback({ state: "s" })).headers["cache-control"], "no-store");
});
