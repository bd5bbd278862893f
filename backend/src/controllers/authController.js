import * as sessionService from "../services/sessionService.js";
import { renderCallbackPage } from "../utils/callbackPage.js";

export async function signIn(request, response) {
  response.json(await sessionService.signIn(request.context, request.body));
}

export function relayAuthCallback(request, response) {
  response.type("html").send(renderCallbackPage(request.body));
}
