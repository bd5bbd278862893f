import * as productEditService from "../services/productEditService.js";
import * as productService from "../services/productService.js";
import * as searchService from "../services/searchService.js";
import { parseQuery } from "../utils/queryParameters.js";
import { sendCreated } from "./responses.js";

export async function findProductByBarcode(request, response) {
  response.json(await productService.findProductByBarcode(request.context, request.query.barcode));
}

export async function searchProducts(request, response) {
  response.json(await searchService.searchProducts(request.context, parseQuery(request)));
}

export async function lookUpBarcode(request, response) {
  response.json(await productService.lookUpBarcode(request.context, request.params.barcode));
}

export async function getProduct(request, response) {
  response.json(await productService.getProduct(request.context, request.params.id));
}

export async function listPersonalProducts(request, response) {
  response.json(await productService.listPersonalProducts(request.context, request.query));
}

export async function getEditRights(request, response) {
  response.json(await productEditService.getEditRights(request.context, request.params.id));
}

export async function createProduct(request, response) {
  sendCreated(response, await productEditService.createProduct(request.context, request.body));
}

export async function updateProduct(request, response) {
  response.json(
    await productEditService.updateProduct(request.context, request.params.id, request.body),
  );
}

export async function deleteProduct(request, response) {
  await productEditService.deleteProduct(request.context, request.params.id, request.query);
  response.status(204).end();
}
