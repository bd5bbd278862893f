import { parseArgs } from "node:util";
import { UsageError } from "../errors/usageError.js";
import { importStores } from "../importers/storeImporter.js";
import { resolveArgumentPath, runCommand } from "./runCommand.js";
import { runImport } from "./runImport.js";

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) {
    throw new UsageError("Usage: npm run import:stores --prefix backend -- FILE");
  }
  await runImport((context) => importStores(context, resolveArgumentPath(positionals[0])));
});
