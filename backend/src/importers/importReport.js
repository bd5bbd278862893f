const PROGRESS_INTERVAL_MS = 2000;

/** Counts the rows of an import by outcome, and reports progress through `printLine`. */
export function createImportReport(printLine) {
  const counts = {};
  let readCount = 0;
  let lastProgressAt = Date.now();

  function addOutcome(outcome, count = 1) {
    if (count > 0) counts[outcome] = (counts[outcome] ?? 0) + count;
  }

  return {
    counts,
    addOutcome,

    addReadRow() {
      readCount += 1;
      if (Date.now() - lastProgressAt < PROGRESS_INTERVAL_MS) return;
      lastProgressAt = Date.now();
      printLine(`${readCount} rows read…`);
    },

    addBatch(rowName, rowCount, { insertedCount, updatedCount }) {
      addOutcome(`${rowName} imported`, insertedCount);
      addOutcome(`${rowName} updated`, updatedCount);
      addOutcome(`${rowName} already present`, rowCount - insertedCount - updatedCount);
    },

    printSummary() {
      if (readCount === 0) return;
      printLine(`${readCount} rows read:`);
      for (const outcome of Object.keys(counts).sort()) {
        printLine(`${String(counts[outcome]).padStart(10)}  ${outcome}`);
      }
    },
  };
}
