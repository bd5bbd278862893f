import { createImportReport } from "../importers/importReport.js";
import { vacuumImportedTables } from "../repositories/importRepository.js";
import { runWithDatabase } from "./runCommand.js";

/** Runs an importer. The rows written before a failure stay, so they are reported and indexed too. */
export function runImport(importRows) {
  return runWithDatabase(async (context) => {
    const report = createImportReport(console.log);
    try {
      await importRows({ ...context, report });
    } finally {
      await vacuumImportedTables(context.database);
      report.printSummary();
    }
  });
}
