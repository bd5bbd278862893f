import * as mapService from "../services/mapService.js";
import * as storeService from "../services/storeService.js";
import { parseQuery } from "../utils/queryParameters.js";
import { sendCreated } from "./responses.js";

export async function listStores(request, response) {
  response.json(await storeService.listStores(request.context, parseQuery(request)));
}

export async function getStore(request, response) {
  response.json(await storeService.getStore(request.context, request.params.id));
}

export async function createStore(request, response) {
  sendCreated(response, await storeService.createStore(request.context, request.body));
}

export async function listChains(request, response) {
  response.json(await storeService.listChains(request.context, parseQuery(request)));
}

export async function listMapMarkers(request, response) {
  response.json(await mapService.listMarkers(request.context, parseQuery(request)));
}
