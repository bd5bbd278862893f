import { once } from "node:events";
import path from "node:path";
import express from "express";
import { exportBundle } from "../../dev/exportBundle.js";

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, "../../dev/mobile/dist");

/** Playwright's global set-up: builds the browser preview and serves it at `PREVIEW_URL`. */
export default async function startPreviewServer() {
  await exportBundle("dev/mobile", ["--platform", "web", "--output-dir", PREVIEW_DIRECTORY]);
  const app = express().use(express.static(PREVIEW_DIRECTORY));
  app.use((_request, response) => response.sendFile("index.html", { root: PREVIEW_DIRECTORY }));
  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
}
