-- Up Migration

CREATE TABLE shopping_list_items (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id uuid NOT NULL REFERENCES products ON DELETE CASCADE,
  pack_count integer NOT NULL DEFAULT 1 CHECK (pack_count BETWEEN 1 AND 99),
  is_checked boolean NOT NULL DEFAULT false,
  -- A tombstone: an older write from another device cannot add the item again.
  is_deleted boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, product_id)
);
CREATE INDEX shopping_list_items_product_index ON shopping_list_items (product_id);
