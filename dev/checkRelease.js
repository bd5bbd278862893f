// Exports the release entry for both platforms, and fails if a bundle holds any file from dev/.

import assert from "node:assert/strict";
import fs from "node:fs/promises";
import path from "node:path";
import { exportBundle } from "./exportBundle.js";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../mobile/dist");
// The Hermes compiler has no build for Linux on Arm.
const bytecodeArguments =
  process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

await exportBundle("mobile", [
  "--source-maps",
  "--output-dir",
  OUTPUT_DIRECTORY,
  ...bytecodeArguments,
]);

const resolveOutput = (fileName) => path.join(OUTPUT_DIRECTORY, fileName);
const readJson = async (fileName) => JSON.parse(await fs.readFile(resolveOutput(fileName), "utf8"));

async function formatTotalSize(fileNames) {
  const statistics = await Promise.all(
    fileNames.map((fileName) => fs.stat(resolveOutput(fileName))),
  );
  return `${(statistics.reduce((sum, { size }) => sum + size, 0) / 1e6).toFixed(1)} MB`;
}

const { fileMetadata } = await readJson("metadata.json");
for (const platform of ["ios", "android"]) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = await readJson(`${bundle}.map`);
  const projectSources = sources.filter((source) => !source.includes("node_modules"));
  assert.ok(
    projectSources.some((source) => source.endsWith("adapters/deviceAdapters.js")),
    `The ${platform} bundle lacks the device adapters`,
  );
  assert.deepEqual(
    projectSources.filter((source) => /(^|\/)dev\//.test(source)),
    [],
    `The ${platform} bundle has files from dev/`,
  );
  const assetSize = await formatTotalSize(assets.map((asset) => asset.path));
  console.log(
    `${platform}: bundle ${await formatTotalSize([bundle])}, assets ${assetSize}, nothing from dev/`,
  );
}
