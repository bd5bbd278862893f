import fs from "node:fs/promises";
import path from "node:path";
import { createImportReport } from "../../src/importers/importReport.js";
import { createTemporaryDirectory } from "./temporaryResources.js";
import { database } from "./testServer.js";

export async function writeSourceFile(fileName, content) {
  const filePath = path.join(await createTemporaryDirectory(), fileName);
  await fs.writeFile(filePath, content);
  return filePath;
}

/** @returns {Promise<Record<string, number>>} the row counts by outcome */
export async function runImporter(importFile, content, fileName = "source.txt") {
  const report = createImportReport(() => {});
  await importFile({ database, report }, await writeSourceFile(fileName, content));
  return report.counts;
}
