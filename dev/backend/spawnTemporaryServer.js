import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

/** Runs `temporaryServer.js` in a process of its own, and waits for its address. */
export async function spawnTemporaryServer(repositoryRoot, serverArguments = []) {
  const script = path.join(repositoryRoot, "dev/backend/temporaryServer.js");
  const child = spawn(process.execPath, [script, ...serverArguments], {
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  const url = await new Promise((resolve, reject) => {
    child.stdout.once("data", (line) => resolve(String(line).trim()));
    exit.then(([exitCode]) => reject(new Error(`temporaryServer.js exited with code ${exitCode}`)));
  });
  child.stdout.on("data", (logLines) => process.stderr.write(logLines));
  return {
    url,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
