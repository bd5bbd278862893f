import { Readable } from "node:stream";
import { parse } from "csv-parse";
import { UsageError } from "../errors/usageError.js";
import * as importRepository from "../repositories/importRepository.js";
import { convertProductRow } from "./productRow.js";
import { readSourceFile } from "./sourceFile.js";

const BATCH_SIZE = 2000;
const CONCURRENT_BATCH_COUNT = 2;
const REQUIRED_COLUMNS = ["code", "product_name"];
const READ_COLUMNS = [
  ...REQUIRED_COLUMNS,
  "brands",
  "quantity",
  "product_quantity",
  "categories_tags",
  "countries_tags",
];

// The export has no quoting: a double quote is literal text.
const PARSER_OPTIONS = {
  delimiter: "\t",
  record_delimiter: ["\r\n", "\n", "\r"],
  quote: false,
  bom: true,
  relax_column_count: true,
  skip_records_with_empty_values: true,
  max_record_size: 4 * 1024 * 1024,
};

function findColumnIndexes(filePath, header) {
  const names = header.map((name) => name.trim().toLowerCase());
  const missingName = REQUIRED_COLUMNS.find((name) => !names.includes(name));
  if (missingName) {
    throw new UsageError(
      `${filePath} is not an Open Food Facts tab-separated export: its first line has no column "${missingName}".`,
    );
  }
  return READ_COLUMNS.map((name) => [name, names.indexOf(name)]);
}

async function* convertRecords(records, { filePath, report }) {
  let header;
  let columnIndexes;
  let lastRecord;
  for await (const record of records) {
    lastRecord = record;
    if (!header) {
      header = record;
      columnIndexes = findColumnIndexes(filePath, header);
      continue;
    }
    report.addReadRow();
    const { entry, skipReason } =
      record.length === header.length
        ? convertProductRow(
            Object.fromEntries(columnIndexes.map(([name, index]) => [name, record[index]])),
          )
        : { skipReason: "wrong number of columns" };
    if (entry) yield entry;
    else report.addOutcome(`skipped: ${skipReason}`);
  }
  if (lastRecord === header) throw new UsageError(`${filePath} is empty: it has no product rows.`);
  if (lastRecord.length < header.length) {
    throw new UsageError(
      `${filePath} is truncated: its last line has ${lastRecord.length} of ${header.length} columns.`,
    );
  }
}

/** One statement cannot write a barcode twice, so the last row of each barcode in a batch wins. */
async function* collectBatches(entries, report) {
  let batch = new Map();
  for await (const entry of entries) {
    if (batch.has(entry.barcode)) report.addOutcome("skipped: repeated barcode");
    batch.set(entry.barcode, entry);
    if (batch.size === BATCH_SIZE) {
      yield [...batch.values()];
      batch = new Map();
    }
  }
  yield [...batch.values()];
}

/** Each statement commits alone: it ends by locking vocabulary rows that concurrent batches need. */
async function writeBatch({ database, report }, entries) {
  const writes = [
    ["products", importRepository.upsertProducts, entries.filter(({ unit }) => unit)],
    ["references", importRepository.upsertReferences, entries.filter(({ unit }) => !unit)],
  ];
  for (const [rowName, upsertRows, rows] of writes) {
    const counts = await database.runInTransaction(async (transaction) => {
      await importRepository.configureBulkWrites(transaction);
      return upsertRows(transaction, rows);
    });
    report.addBatch(rowName, rows.length, counts);
  }
}

/** Streams an Open Food Facts export into `products` and `barcode_references`. */
export async function importProducts({ database, report }, filePath) {
  await readSourceFile(filePath, parse(PARSER_OPTIONS), (parser) => {
    // Destroying the parser on an error here would replace that error with an AbortError.
    const records = parser.iterator({ destroyOnReturn: false });
    const batches = collectBatches(convertRecords(records, { filePath, report }), report);
    return Readable.from(batches).forEach((batch) => writeBatch({ database, report }, batch), {
      concurrency: CONCURRENT_BATCH_COUNT,
    });
  });
}
