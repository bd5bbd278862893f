import { parseArgs } from "node:util";
import { createFileStorage } from "../adapters/fileStorage.js";
import { UsageError } from "../errors/usageError.js";
import { importPhotos, listPhotoFiles } from "../importers/photoImporter.js";
import { importProducts } from "../importers/productImporter.js";
import { resolveArgumentPath, runCommand } from "./runCommand.js";
import { runImport } from "./runImport.js";

await runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { "photo-directory": { type: "string" } },
  });
  if (positionals.length !== 1) {
    throw new UsageError(
      "Usage: npm run import:products --prefix backend -- FILE [--photo-directory DIR]",
    );
  }
  const photoDirectory = values["photo-directory"];
  const photoFiles = photoDirectory
    ? await listPhotoFiles(resolveArgumentPath(photoDirectory))
    : [];

  await runImport(async (context) => {
    await importProducts(context, resolveArgumentPath(positionals[0]));
    if (photoFiles.length === 0) return;
    const mediaStorage = await createFileStorage(context.settings.mediaDirectory);
    await importPhotos({ ...context, mediaStorage }, photoFiles);
  });
});
