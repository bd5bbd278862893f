import path from "node:path";
import { test as baseTest, expect } from "@playwright/test";
import { spawnTemporaryServer } from "../../dev/backend/spawnTemporaryServer.js";
import { startScriptedServer } from "../../dev/scripted/scriptedServer.js";
import { openPhone } from "./phone.js";

export const test = baseTest.extend({
  repositoryRoot: [path.join(import.meta.dirname, "../.."), { scope: "worker" }],

  demoBackend: [
    async ({ repositoryRoot }, provide) => {
      const backend = await spawnTemporaryServer(repositoryRoot, ["--demo-data"]);
      await provide(backend);
      await backend.stop();
    },
    { scope: "worker" },
  ],

  /** Opens a phone on the real backend with the demo data, or on the scripted server for a `script`. */
  async startPhone({ browser, demoBackend }, provide) {
    const phones = [];
    const scriptedServers = [];
    await provide(async ({ script, query, ...options } = {}) => {
      if (script) scriptedServers.push(await startScriptedServer(script));
      const { url } = script ? scriptedServers.at(-1) : demoBackend;
      phones.push(await openPhone(browser, { ...options, query: { ...query, api: url } }));
      return phones.at(-1);
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    await Promise.all(scriptedServers.map((server) => server.stop()));
    expect(phones.flatMap(({ pageErrors }) => pageErrors)).toEqual([]);
  },
});
