-- Up Migration

-- A search without a position starts at the typed text, whatever its case.
DROP INDEX stores_name_index;
CREATE INDEX stores_name_index ON stores ((lower(name) COLLATE "C"), id) WHERE status = 'active';
