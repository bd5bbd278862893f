import { randomUUID } from "node:crypto";
import { MAX_PHOTO_PIXELS } from "@cartellino/domain/limits";
import { ApiError } from "../errors/apiError.js";
import * as photoRepository from "../repositories/photoRepository.js";
import { encodePhoto, readPhotoDimensions } from "../utils/photoEncoding.js";

const SIZES = ["full", "thumbnail"];

export function buildPhotoFileName(photoKey, size) {
  return `${photoKey}-${size}.jpg`;
}

/** The row is written before the files, so that the clean-up task finds every file. */
export async function storePhoto(
  { database, mediaStorage, user },
  content,
  photoKey = randomUUID(),
) {
  const encodings = await encodePhoto(content);
  await photoRepository.insertPhoto(database, { photoKey, uploadedBy: user?.id });
  for (const size of SIZES) {
    await mediaStorage.writeFile(buildPhotoFileName(photoKey, size), encodings[size]);
  }
  return photoKey;
}

export async function uploadPhoto(context, content) {
  const { width, height } = await readPhotoDimensions(content);
  if (Math.max(width, height) > MAX_PHOTO_PIXELS) {
    const message = `photo is ${width}×${height} px; the limit is ${MAX_PHOTO_PIXELS} px a side`;
    throw new ApiError("photo_too_large", message, { field: "photo" });
  }
  return { photoKey: await storePhoto(context, content) };
}

const isHidden = (product) => product.status === "hidden";

function isSuppliedByLookup({ isReferencePhoto, products }) {
  return isReferencePhoto && !products.some(isHidden);
}

function isPublicPhoto(usage) {
  const isListed = ({ visibility, status }) => visibility === "public" && status === "active";
  return usage.products.some(isListed) || isSuppliedByLookup(usage);
}

function canViewPrivatePhoto({ uploadedBy, products }, user) {
  if (!user) return false;
  return products.some(isHidden) ? user.role === "moderator" : uploadedBy === user.id;
}

/** @returns {Promise<{ content: Buffer, isPublic: boolean }>} */
export async function readPhoto({ database, mediaStorage, user }, photoKey, size) {
  const usage = await photoRepository.findPhotoUsage(database, photoKey);
  const canView = usage && (isPublicPhoto(usage) || canViewPrivatePhoto(usage, user));
  const content = canView && (await mediaStorage.readFile(buildPhotoFileName(usage.key, size)));
  if (!content) throw new ApiError("not_found", `No photo has the key ${photoKey}`);
  return { content, isPublic: isPublicPhoto(usage) };
}

export async function assertPhotoAttachable(database, user, photoKey) {
  const usage = await photoRepository.findPhotoUsage(database, photoKey);
  if (!usage || (usage.uploadedBy !== user.id && !isSuppliedByLookup(usage))) {
    throw new ApiError(
      "photo_not_allowed",
      "photoKey must come from the caller's upload or the lookup",
      {
        field: "photoKey",
      },
    );
  }
}

/** Deletes those of `photoKeys` that nothing uses. If a file cannot be deleted, its row stays. */
export async function deleteUnusedPhotos({ transaction, mediaStorage }, photoKeys) {
  for (const photoKey of await photoRepository.deleteUnusedPhotos(transaction, photoKeys)) {
    await Promise.all(
      SIZES.map((size) => mediaStorage.deleteFile(buildPhotoFileName(photoKey, size))),
    );
  }
}
