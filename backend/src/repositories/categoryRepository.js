import sql from "sql-template-tag";

export function listCategories(database) {
  return database.query(sql`
    SELECT id, name_it AS name, name_en AS "nameEn", parent_id AS "parentId", sort_order AS "sortOrder"
    FROM categories ORDER BY parent_id NULLS FIRST, sort_order`);
}

export function findCategory(database, categoryId) {
  return database.queryRow(sql`
    SELECT id, parent_id AS "parentId" FROM categories WHERE id = ${categoryId}`);
}
