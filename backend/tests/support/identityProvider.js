import { once } from "node:events";
import http from "node:http";
import { exportJWK, generateKeyPair } from "jose";
import Provider from "oidc-provider";
import supertest from "supertest";
import { addCleanup } from "./temporaryResources.js";

const REDIRECT_URI = "https://api.cartellino.example/auth/callback";
const LIFETIME_SECONDS = 600;

export const CLIENT_IDS = { google: "web-client-id", apple: "services-id" };

// oidc-provider requires the openid scope, which Apple does not.
const FLOWS = {
  google: { response_type: "id_token", scope: "openid profile" },
  apple: { response_type: "code id_token", scope: "openid" },
};

/** The storage of one oidc-provider model, such as Session or Grant. */
class MapAdapter {
  payloads = new Map();
  upsert = async (id, payload) => void this.payloads.set(id, payload);
  find = async (id) => this.payloads.get(id);
  findByUid = async (uid) => [...this.payloads.values()].find((payload) => payload.uid === uid);
  destroy = async (id) => void this.payloads.delete(id);
}

async function buildConfiguration(privateKey) {
  const lifetimeNames = ["IdToken", "Interaction", "Session", "Grant", "AuthorizationCode"];
  return {
    clients: Object.entries(FLOWS).map(([name, flow]) => ({
      client_id: CLIENT_IDS[name],
      application_type: "native",
      token_endpoint_auth_method: "none",
      grant_types: flow.response_type.includes("code")
        ? ["implicit", "authorization_code"]
        : ["implicit"],
      response_types: [flow.response_type],
      redirect_uris: [REDIRECT_URI],
    })),
    adapter: MapAdapter,
    claims: { openid: ["sub"], profile: ["name"] },
    jwks: { keys: [await exportJWK(privateKey)] },
    cookies: { keys: ["test-cookie-key"] },
    pkce: { required: () => false },
    features: { devInteractions: { enabled: false } },
    ttl: Object.fromEntries(lifetimeNames.map((name) => [name, LIFETIME_SECONDS])),
    findAccount: (_context, accountId) => ({ accountId, claims: () => ({ sub: accountId }) }),
  };
}

/** Signs in the user of `login_hint` and consents to the requested scope. */
async function finishInteraction(provider, request, response) {
  const { params } = await provider.interactionDetails(request, response);
  const grant = new provider.Grant({ accountId: params.login_hint, clientId: params.client_id });
  grant.addOIDCScope(params.scope);
  await provider.interactionFinished(request, response, {
    login: { accountId: params.login_hint },
    consent: { grantId: await grant.save() },
  });
}

/** Starts an OpenID provider on loopback that serves the flows of both Google and Apple. */
export async function startIdentityProvider() {
  const httpServer = http.createServer();
  await once(httpServer.listen(0, "127.0.0.1"), "listening");
  addCleanup(() => httpServer.close());
  const issuer = `http://127.0.0.1:${httpServer.address().port}`;
  const { privateKey } = await generateKeyPair("RS256", { extractable: true });
  const provider = new Provider(issuer, await buildConfiguration(privateKey));
  httpServer.on("request", (request, response) =>
    request.url.startsWith("/interaction")
      ? finishInteraction(provider, request, response)
      : provider.callback()(request, response),
  );

  /** @returns {Promise<Record<string, string>>} the fields that the browser posts to the callback */
  async function authorizeUser(providerName, parameters) {
    const { text } = await supertest
      .agent(issuer)
      .get("/auth")
      .redirects(5)
      .query({
        ...FLOWS[providerName],
        ...parameters,
        client_id: CLIENT_IDS[providerName],
        redirect_uri: REDIRECT_URI,
        response_mode: "form_post",
      });
    return Object.fromEntries(
      [...text.matchAll(/name="(\w+)" value="([^"]*)"/g)].map((match) => match.slice(1)),
    );
  }

  return { issuer, jwksUrl: `${issuer}/jwks`, privateKey, authorizeUser };
}
