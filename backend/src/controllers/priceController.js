import * as alternativeService from "../services/alternativeService.js";
import * as priceQueryService from "../services/priceQueryService.js";
import * as priceService from "../services/priceService.js";
import { parseQuery } from "../utils/queryParameters.js";
import { sendCreated } from "./responses.js";

export async function createPrice(request, response) {
  sendCreated(response, await priceService.createPrice(request.context, request.body));
}

export async function withdrawPrice(request, response) {
  await priceService.withdrawPrice(request.context, request.params.id);
  response.status(204).end();
}

export async function listPrices(request, response) {
  response.json(
    await priceQueryService.listPrices(request.context, request.params.id, request.query),
  );
}

export async function getPriceSummary(request, response) {
  response.json(
    await priceQueryService.getPriceSummary(
      request.context,
      request.params.id,
      parseQuery(request),
    ),
  );
}

export async function listStorePrices(request, response) {
  response.json(
    await priceQueryService.listStorePrices(
      request.context,
      request.params.id,
      parseQuery(request),
    ),
  );
}

export async function getPriceReport(request, response) {
  response.json(
    await priceQueryService.getPriceReport(request.context, request.params.id, request.query),
  );
}

export async function listOwnPrices(request, response) {
  response.json(await priceQueryService.listOwnPrices(request.context, request.query));
}

export async function listAlternatives(request, response) {
  response.json(
    await alternativeService.listAlternatives(
      request.context,
      request.params.id,
      parseQuery(request),
    ),
  );
}
