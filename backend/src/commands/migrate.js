import { applyMigrations } from "../database/migrations.js";
import { loadEnvironment, parseSettings } from "../settings.js";
import { runCommand } from "./runCommand.js";

await runCommand(async () => {
  const names = await applyMigrations(parseSettings(loadEnvironment()).databaseUrl);
  console.log(names.length > 0 ? `Applied ${names.join(", ")}` : "The database is up to date.");
});
