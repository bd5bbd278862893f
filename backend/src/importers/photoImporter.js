import fs from "node:fs/promises";
import path from "node:path";
import { parseBarcode } from "@cartellino/domain/barcode";
import { UsageError } from "../errors/usageError.js";
import * as importRepository from "../repositories/importRepository.js";
import { storePhoto } from "../services/photoService.js";

async function importPhoto(context, filePath) {
  const { name, ext } = path.parse(filePath);
  const { barcode } = parseBarcode(name);
  if (!barcode || !/^\.jpe?g$/i.test(ext)) return "photos skipped: not named BARCODE.jpg";
  if (!(await importRepository.isPhotoMissing(context.database, barcode))) {
    return "photos skipped: no imported row lacks it";
  }
  try {
    const photoKey = await storePhoto(context, await fs.readFile(filePath));
    await importRepository.attachImportedPhoto(context.database, barcode, photoKey);
    return "photos attached";
  } catch (error) {
    if (error.code !== "invalid_photo") throw error;
    return "photos skipped: not a readable image";
  }
}

export async function listPhotoFiles(photoDirectory) {
  const fileNames = await fs.readdir(photoDirectory).catch((error) => {
    throw new UsageError(`--photo-directory ${photoDirectory} cannot be read (${error.code}).`);
  });
  return fileNames.map((fileName) => path.join(photoDirectory, fileName));
}

/** Attaches each `<barcode>.jpg` to the imported product or reference that has no photo yet. */
export async function importPhotos({ report, ...context }, filePaths) {
  for (const filePath of filePaths) report.addOutcome(await importPhoto(context, filePath));
}
