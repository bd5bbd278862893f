-- Up Migration

CREATE TABLE photos (
  key uuid PRIMARY KEY,
  uploaded_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX photos_uploader_index ON photos (uploaded_by) WHERE uploaded_by IS NOT NULL;

CREATE TABLE products (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  barcode text COLLATE "C" CHECK (barcode ~ '^([0-9]{8}|[0-9]{13})$'),
  name text NOT NULL CHECK (char_length(name) BETWEEN 2 AND 80),
  brand text CHECK (char_length(brand) BETWEEN 1 AND 60),
  category_id text NOT NULL REFERENCES categories,
  unit text NOT NULL CHECK (unit IN ('g', 'kg', 'ml', 'l', 'pcs')),
  net_quantity numeric(9, 3) NOT NULL CHECK (net_quantity BETWEEN 0.001 AND 999999),
  photo_key uuid REFERENCES photos,
  visibility text NOT NULL DEFAULT 'public' CHECK (visibility IN ('public', 'personal')),
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  -- 'deleted' is the tombstone of a personal product.
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'hidden', 'merged', 'deleted')),
  -- Always the final survivor: a merge repoints the rows that were merged into its source.
  merged_into uuid REFERENCES products,
  -- The Open Food Facts code of an imported row. It stays when a moderator changes barcode.
  source_barcode text COLLATE "C" UNIQUE,
  -- Set by any edit through the API. An import never updates such a row.
  is_user_edited boolean NOT NULL DEFAULT false,
  -- floor(log2(1 + stores with a current price)): a search rank that changes on few price writes.
  popularity smallint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((status = 'merged') = (merged_into IS NOT NULL)),
  CHECK (merged_into <> id),
  CHECK (visibility = 'public' OR (owner_id IS NOT NULL AND status IN ('active', 'deleted'))),
  CHECK (visibility = 'personal' OR status <> 'deleted')
);
CREATE UNIQUE INDEX products_public_barcode_key ON products (barcode) WHERE visibility = 'public';
CREATE UNIQUE INDEX products_personal_barcode_key ON products (barcode, owner_id)
  WHERE visibility = 'personal' AND status = 'active';
CREATE INDEX products_priced_index ON products (category_id, popularity)
  WHERE popularity > 0 AND visibility = 'public' AND status = 'active';
CREATE INDEX products_hidden_index ON products (id) WHERE status = 'hidden';
CREATE INDEX products_owner_index ON products (owner_id) WHERE owner_id IS NOT NULL;
CREATE INDEX products_photo_index ON products (photo_key) WHERE photo_key IS NOT NULL;
CREATE INDEX products_merged_into_index ON products (merged_into) WHERE merged_into IS NOT NULL;

-- Imported rows without a usable size. They pre-fill the product form.
CREATE TABLE barcode_references (
  barcode text COLLATE "C" PRIMARY KEY CHECK (barcode ~ '^([0-9]{8}|[0-9]{13})$'),
  name text NOT NULL CHECK (char_length(name) BETWEEN 2 AND 80),
  brand text CHECK (char_length(brand) BETWEEN 1 AND 60),
  category_id text NOT NULL REFERENCES categories,
  -- An amount whose unit is unknown.
  net_quantity numeric(9, 3) CHECK (net_quantity BETWEEN 0.001 AND 999999),
  photo_key uuid REFERENCES photos
);
CREATE INDEX barcode_references_photo_index ON barcode_references (photo_key)
  WHERE photo_key IS NOT NULL;
