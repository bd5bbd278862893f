import sql from "sql-template-tag";

const IS_UNUSED = sql`
  NOT EXISTS (SELECT FROM products WHERE photo_key = photos.key)
  AND NOT EXISTS (SELECT FROM barcode_references WHERE photo_key = photos.key)`;

export async function insertPhoto(database, { photoKey, uploadedBy }) {
  await database.query(sql`
    INSERT INTO photos (key, uploaded_by) VALUES (${photoKey}, ${uploadedBy}) ON CONFLICT DO NOTHING`);
}

/** Returns who uploaded a photo and what uses it: the inputs of its access rules. */
export function findPhotoUsage(database, photoKey) {
  return database.queryRow(sql`
    SELECT key, uploaded_by AS "uploadedBy",
      EXISTS (SELECT FROM barcode_references WHERE photo_key = photos.key) AS "isReferencePhoto",
      (
        SELECT coalesce(
          json_agg(json_build_object('visibility', visibility, 'status', status)),
          '[]'
        )
        FROM products WHERE photo_key = photos.key
      ) AS products
    FROM photos WHERE key = ${photoKey}`);
}

export async function listUploadedPhotoKeys(database, userId) {
  const rows = await database.query(sql`SELECT key FROM photos WHERE uploaded_by = ${userId}`);
  return rows.map(({ key }) => key);
}

export async function listUnusedPhotoKeys(database, createdBefore) {
  const rows = await database.query(sql`
    SELECT key FROM photos WHERE created_at < ${createdBefore} AND ${IS_UNUSED}`);
  return rows.map(({ key }) => key);
}

/** @returns {Promise<string[]>} those of `photoKeys` that were unused and are now deleted */
export async function deleteUnusedPhotos(database, photoKeys) {
  const rows = await database.query(sql`
    DELETE FROM photos WHERE key = ANY(${photoKeys}) AND ${IS_UNUSED} RETURNING key`);
  return rows.map(({ key }) => key);
}
