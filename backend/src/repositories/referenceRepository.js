import sql from "sql-template-tag";

export const REFERENCE_COLUMNS = sql`barcode, name, brand, category_id, net_quantity, photo_key`;

/** Converts a row of `REFERENCE_COLUMNS` to the `BarcodeReference` schema. */
export function mapReferenceRow(row) {
  return {
    barcode: row.barcode,
    name: row.name,
    brand: row.brand,
    categoryId: row.category_id,
    unit: null,
    netQuantity: row.net_quantity,
    photoKey: row.photo_key,
  };
}

export async function findReference(database, barcode) {
  const row = await database.queryRow(sql`
    SELECT ${REFERENCE_COLUMNS} FROM barcode_references WHERE barcode = ${barcode}`);
  return row && mapReferenceRow(row);
}
