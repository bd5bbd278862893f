import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { promisify } from "node:util";

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs `expo export` for the project at `projectPath`, relative to the repository's root. */
export async function exportBundle(projectPath, exportArguments) {
  await promisify(execFile)(process.execPath, [EXPO_CLI, "export", ...exportArguments], {
    cwd: path.join(import.meta.dirname, "..", projectPath),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}
