import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { settings } from "./testServer.js";

/** Runs a script of `src/commands` on the test database. @returns {Promise<string>} its output */
export async function runBackendCommand(scriptName, commandArguments) {
  const script = path.join(import.meta.dirname, "../../src/commands", scriptName);
  const { stdout } = await promisify(execFile)(process.execPath, [script, ...commandArguments], {
    env: {
      ...process.env,
      DATABASE_URL: settings.databaseUrl,
      MEDIA_DIRECTORY: settings.mediaDirectory,
    },
  });
  return stdout;
}
