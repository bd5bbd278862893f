import fs from "node:fs/promises";
import path from "node:path";

/** Stores media files in `directory`, which every instance of the server must share. */
export async function createFileStorage(directory) {
  await fs.mkdir(directory, { recursive: true });
  const resolvePath = (fileName) => path.join(directory, fileName);
  return {
    writeFile: (fileName, content) => fs.writeFile(resolvePath(fileName), content, { flush: true }),
    deleteFile: (fileName) => fs.rm(resolvePath(fileName), { force: true }),

    /** @returns {Promise<Buffer | undefined>} undefined when the file does not exist */
    readFile: (fileName) =>
      fs.readFile(resolvePath(fileName)).catch((error) => {
        if (error.code !== "ENOENT") throw error;
      }),
  };
}
