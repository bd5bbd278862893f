-- Up Migration

CREATE TABLE flags (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  target_type text NOT NULL CHECK (target_type IN ('price', 'product', 'store')),
  target_id uuid NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  reason text NOT NULL
    CHECK (reason IN ('wrong_price', 'wrong_product', 'duplicate', 'offensive', 'other')),
  note text CHECK (char_length(note) BETWEEN 1 AND 200),
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'resolved')),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX flags_open_key ON flags (target_type, target_id, user_id) WHERE state = 'open';
CREATE INDEX flags_target_index ON flags (target_id);
CREATE INDEX flags_user_index ON flags (user_id);

CREATE TABLE moderation_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL CHECK (action IN ('hide', 'restore', 'merge')),
  target_type text NOT NULL CHECK (target_type IN ('price', 'product', 'store')),
  target_id uuid NOT NULL,
  merged_into uuid,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((action = 'merge') = (merged_into IS NOT NULL))
);
CREATE INDEX moderation_actions_target_index ON moderation_actions (target_id, id);
CREATE INDEX moderation_actions_moderator_index ON moderation_actions (moderator_id);
