import * as favouriteService from "../services/favouriteService.js";

export async function listFavourites(request, response) {
  response.json(await favouriteService.listFavourites(request.context, request.query));
}

export async function addFavourite(request, response) {
  await favouriteService.writeFavourite(request.context, request.params.productId, {
    ...request.query,
    isDeleted: false,
  });
  response.status(204).end();
}

export async function removeFavourite(request, response) {
  await favouriteService.writeFavourite(request.context, request.params.productId, {
    ...request.query,
    isDeleted: true,
  });
  response.status(204).end();
}
