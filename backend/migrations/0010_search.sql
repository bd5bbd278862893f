-- Up Migration

-- A search reads one tier at a time, best first, and stops when its page is full. Each tier is
-- several times larger than the one before, so even a one-letter search reads few rows.
-- Tiers 0 to 3 hold priced products by popularity; tiers 4 to 7 hold the rest by label length.
CREATE FUNCTION compute_search_tier(popularity integer, name text, brand text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
  WHEN popularity > 0 THEN 3 - width_bucket(popularity, ARRAY[3, 5, 8])
  ELSE 4 + width_bucket(length(name || coalesce(brand, '')), ARRAY[7, 12, 22])
END::text;

CREATE FUNCTION list_catalog_keys(tier text, words text[], category_id text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 10000
RETURN list_search_keys(tier, words) || (tier || '#' || category_id);

ALTER TABLE products
  ADD search_words text[] COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (list_search_words(name || ' ' || coalesce(brand, ''))) STORED,
  ADD search_tier text NOT NULL
    GENERATED ALWAYS AS (compute_search_tier(popularity, name, brand)) STORED;
CREATE INDEX products_search_index
  ON products USING gin (list_catalog_keys(search_tier, search_words, category_id))
  WHERE visibility = 'public' AND status = 'active';

ALTER TABLE barcode_references
  ADD search_words text[] COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (list_search_words(name || ' ' || coalesce(brand, ''))) STORED,
  ADD search_tier text NOT NULL GENERATED ALWAYS AS (compute_search_tier(0, name, brand)) STORED;
CREATE INDEX barcode_references_search_index
  ON barcode_references USING gin (list_catalog_keys(search_tier, search_words, category_id));

-- The words of public rows, for typo correction. use_count only grows: it orders the candidate
-- corrections, and a correction is offered only when a search for it has results.
CREATE TABLE vocabulary (
  word text COLLATE "C" PRIMARY KEY,
  use_count integer NOT NULL
) WITH (fillfactor = 80);

CREATE FUNCTION add_to_vocabulary(words text[]) RETURNS void
LANGUAGE sql
BEGIN ATOMIC
  -- Sorted, so that concurrent writers lock the words in the same order.
  INSERT INTO vocabulary (word, use_count)
  SELECT word, count(*) FROM unnest(words) AS word GROUP BY word ORDER BY word
  ON CONFLICT (word) DO UPDATE SET use_count = vocabulary.use_count + excluded.use_count;
END;

CREATE FUNCTION add_inserted_product_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_to_vocabulary(
    ARRAY(SELECT unnest(search_words) FROM inserted_rows WHERE visibility = 'public')
  );
  RETURN NULL;
END $$;

CREATE FUNCTION add_inserted_reference_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_to_vocabulary(ARRAY(SELECT unnest(search_words) FROM inserted_rows));
  RETURN NULL;
END $$;

CREATE FUNCTION add_updated_row_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_to_vocabulary(new.search_words);
  RETURN NULL;
END $$;

CREATE TRIGGER products_insert_vocabulary AFTER INSERT ON products
  REFERENCING NEW TABLE AS inserted_rows EXECUTE FUNCTION add_inserted_product_words();
CREATE TRIGGER products_update_vocabulary AFTER UPDATE OF name, brand, visibility ON products
  FOR EACH ROW WHEN (
    new.visibility = 'public'
    AND (old.visibility, old.search_words) <> (new.visibility, new.search_words)
  ) EXECUTE FUNCTION add_updated_row_words();
CREATE TRIGGER barcode_references_insert_vocabulary AFTER INSERT ON barcode_references
  REFERENCING NEW TABLE AS inserted_rows EXECUTE FUNCTION add_inserted_reference_words();
CREATE TRIGGER barcode_references_update_vocabulary AFTER UPDATE OF name, brand ON barcode_references
  FOR EACH ROW WHEN (old.search_words <> new.search_words) EXECUTE FUNCTION add_updated_row_words();
