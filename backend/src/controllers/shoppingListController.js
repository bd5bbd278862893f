import * as shoppingListService from "../services/shoppingListService.js";
import { parseQuery } from "../utils/queryParameters.js";

export async function listItems(request, response) {
  response.json(await shoppingListService.listItems(request.context));
}

export async function putItem(request, response) {
  await shoppingListService.putItem(request.context, request.params.productId, {
    ...request.body,
    updatedAt: request.query.updatedAt,
  });
  response.status(204).end();
}

export async function removeItem(request, response) {
  await shoppingListService.removeItem(request.context, request.params.productId, request.query);
  response.status(204).end();
}

export async function compareStores(request, response) {
  response.json(await shoppingListService.compareStores(request.context, parseQuery(request)));
}
