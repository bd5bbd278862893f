import fs from "node:fs";
import { PassThrough } from "node:stream";
import { pipeline } from "node:stream/promises";
import { createGunzip } from "node:zlib";
import { UsageError } from "../errors/usageError.js";

const FAILURE_CAUSES = {
  ENOENT: "does not exist",
  EISDIR: "is a directory",
  EACCES: "is not readable",
  Z_BUF_ERROR: "is truncated: its gzip data ends early. Download it again",
  Z_DATA_ERROR: "is named .gz but is not valid gzip data",
  CSV_MAX_RECORD_SIZE: "has a line of over 4 MB, so it is not a tab-separated export",
};

/** Streams the file, decompressed when it is named `.gz`, through the `stages` of a pipeline. */
export async function readSourceFile(filePath, ...stages) {
  const decompressor = /\.gz$/i.test(filePath) ? createGunzip() : new PassThrough();
  try {
    return await pipeline(fs.createReadStream(filePath), decompressor, ...stages);
  } catch (error) {
    if (!FAILURE_CAUSES[error.code]) throw error;
    throw new UsageError(`${filePath} ${FAILURE_CAUSES[error.code]}.`, { cause: error });
  }
}
