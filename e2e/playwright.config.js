import fs from "node:fs";
import path from "node:path";
import { defineConfig } from "@playwright/test";

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  }
  return executablePath;
}

export default defineConfig({
  globalSetup: "./support/previewServer.js",
  outputDir: "output/results",
  reporter: "list",
  fullyParallel: true,
  workers: "75%",
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: { actionTimeout: 15_000, launchOptions: { executablePath: findChromium() } },
  projects: [
    { name: "journeys", testDir: "journeys" },
    { name: "screenshots", testDir: "screenshots" },
  ],
});
