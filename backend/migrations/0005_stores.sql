-- Up Migration

CREATE TABLE stores (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  chain text NOT NULL CHECK (char_length(chain) BETWEEN 2 AND 60),
  name text NOT NULL CHECK (char_length(name) BETWEEN 2 AND 80),
  -- Empty for an imported store whose source has neither street nor town.
  address_text text NOT NULL CHECK (char_length(address_text) <= 160),
  -- Italy's bounding box. The server tests the exact border.
  lat double precision NOT NULL CHECK (lat BETWEEN 35 AND 47.2),
  lng double precision NOT NULL CHECK (lng BETWEEN 6.5 AND 18.7),
  earth_point cube NOT NULL GENERATED ALWAYS AS (compute_earth_point(lat, lng)) STORED,
  search_words text[] COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (list_search_words(chain || ' ' || name || ' ' || address_text)) STORED,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'hidden', 'merged')),
  -- Always the final survivor: a merge repoints the rows that were merged into its source.
  merged_into uuid REFERENCES stores,
  -- The OpenStreetMap element of an imported row, such as 'node/95107093'.
  osm_id text UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((status = 'merged') = (merged_into IS NOT NULL)),
  CHECK (merged_into <> id)
);
CREATE INDEX stores_earth_point_index ON stores USING gist (earth_point) WHERE status = 'active';
CREATE INDEX stores_search_index ON stores USING gin (list_search_keys('', search_words))
  WHERE status = 'active';
CREATE INDEX stores_chain_index ON stores (chain) WHERE status = 'active';
CREATE INDEX stores_name_index ON stores (name, id) WHERE status = 'active';
CREATE INDEX stores_hidden_index ON stores (id) WHERE status = 'hidden';
CREATE INDEX stores_creator_index ON stores (created_by) WHERE created_by IS NOT NULL;
CREATE INDEX stores_merged_into_index ON stores (merged_into) WHERE merged_into IS NOT NULL;

-- Counts the changes to stores, so that a server can tell whether its copy of their positions is current.
CREATE TABLE store_revision (revision bigint NOT NULL);
INSERT INTO store_revision VALUES (0);

CREATE FUNCTION increment_store_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE store_revision SET revision = revision + 1;
  RETURN NULL;
END $$;

CREATE TRIGGER stores_increment_revision AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON stores
  EXECUTE FUNCTION increment_store_revision();
