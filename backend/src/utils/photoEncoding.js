import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from "@cartellino/domain/limits";
import sharp from "sharp";
import { ApiError } from "../errors/apiError.js";

const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];
const THUMBNAIL_PIXELS = 288;
const JPEG_QUALITIES = [82, 60, 40, 20];

// No photo is decoded twice, so libvips's cache would only hold memory.
sharp.cache(false);

function throwInvalidPhoto() {
  throw new ApiError("invalid_photo", "photo must be a complete JPEG, PNG or WebP image", {
    field: "photo",
  });
}

/** Reads the header alone, so that an oversized image is refused before it is decoded. */
export async function readPhotoDimensions(content) {
  if (content.length === 0) throwInvalidPhoto();
  const { format, width, height } = await sharp(content).metadata().catch(throwInvalidPhoto);
  if (!ACCEPTED_FORMATS.includes(format)) throwInvalidPhoto();
  return { width, height };
}

export async function encodeJpeg(content, maxPixels) {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await sharp(content, { autoOrient: true })
      .resize(maxPixels, maxPixels, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality })
      .toBuffer()
      .catch(throwInvalidPhoto);
    if (jpeg.length <= MAX_PHOTO_BYTES) return jpeg;
  }
  throw new ApiError("photo_too_large", `photo does not compress to ${MAX_PHOTO_BYTES} bytes`, {
    field: "photo",
  });
}

/** Encodes both stored sizes as JPEG. sharp writes none of the source's metadata. */
export async function encodePhoto(content) {
  await readPhotoDimensions(content);
  return {
    full: await encodeJpeg(content, MAX_PHOTO_PIXELS),
    thumbnail: await encodeJpeg(content, THUMBNAIL_PIXELS),
  };
}
