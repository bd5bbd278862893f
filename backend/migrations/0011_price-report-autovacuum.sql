-- Up Migration

-- Price reads are index-only scans, which visit the table for every row that no VACUUM has seen. By
-- default autovacuum waits until a table has grown by a fifth, which is most of the current prices.
ALTER TABLE price_reports SET (
  autovacuum_vacuum_insert_scale_factor = 0,
  autovacuum_vacuum_insert_threshold = 10000
);
