import { startScriptedServer } from "../../../dev/scripted/scriptedServer";
import { PRICE } from "../../../dev/scripted/scripts";
import { startPhone } from "./phone";

let server;

afterEach(() => server.stop());

export async function startScriptedPhone(script) {
  server = await startScriptedServer(script);
  return startPhone({ apiUrl: server.url, position: PRICE.store });
}

export const countRequests = (suffix) =>
  server.requests.filter((request) => request.endsWith(suffix)).length;
