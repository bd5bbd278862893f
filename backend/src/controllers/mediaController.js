import * as photoService from "../services/photoService.js";

const PHOTO_MAX_AGE_SECONDS = 86_400;

export async function uploadPhoto(request, response) {
  const [photo] = request.files;
  response.status(201).json(await photoService.uploadPhoto(request.context, photo.buffer));
}

export async function getPhoto(request, response) {
  const { context, params, query } = request;
  const { content, isPublic } = await photoService.readPhoto(context, params.photoKey, query.size);
  response.set({
    "Cache-Control": `${isPublic ? "public" : "private"}, max-age=${PHOTO_MAX_AGE_SECONDS}`,
    ETag: `"${params.photoKey}-${query.size}"`,
  });
  if (!isPublic) response.vary("Authorization");
  response.type("jpeg").send(content);
}
