-- Up Migration

CREATE TABLE price_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  product_id uuid NOT NULL REFERENCES products ON DELETE CASCADE,
  store_id uuid NOT NULL REFERENCES stores,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  local_id text,
  price_cents integer NOT NULL CHECK (price_cents BETWEEN 1 AND 999999),
  is_promo boolean NOT NULL DEFAULT false,
  -- Saved while the product was personal: visible to user_id alone, also after publication.
  is_private boolean NOT NULL DEFAULT false,
  observed_at timestamptz NOT NULL,
  observed_on date NOT NULL
    GENERATED ALWAYS AS ((observed_at AT TIME ZONE 'Europe/Rome')::date) STORED,
  status text NOT NULL DEFAULT 'active'
    CHECK (status IN ('active', 'flagged', 'hidden', 'superseded', 'withdrawn')),
  -- Flagged or hidden, and not restored since. Unlike status, it outlasts a withdrawal.
  is_disputed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  CONSTRAINT price_reports_local_id_key UNIQUE (user_id, local_id),
  CHECK (NOT is_private OR user_id IS NOT NULL)
);

-- Null user ids are distinct, which exempts the reports of deleted accounts.
CREATE UNIQUE INDEX price_reports_daily_key
  ON price_reports (user_id, product_id, store_id, observed_on) WHERE status = 'active';
CREATE INDEX price_reports_product_index
  ON price_reports (product_id, status, observed_on, observed_at, id)
  INCLUDE (store_id, price_cents, is_promo, is_private, user_id);
CREATE INDEX price_reports_store_index ON price_reports (store_id, product_id, observed_on);
CREATE INDEX price_reports_user_index ON price_reports (user_id, observed_at, id);

-- Derived from the reports in the transaction that changes them.
CREATE TABLE product_price_statistics (
  product_id uuid PRIMARY KEY REFERENCES products ON DELETE CASCADE,
  lowest_price_cents integer,
  -- lowest_price_cents is valid while this day is inside the current-price window.
  lowest_observed_on date
) WITH (fillfactor = 80);
