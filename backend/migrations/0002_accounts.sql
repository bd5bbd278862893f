-- Up Migration

-- Account deletion removes the row. Every foreign key to it cascades or becomes null.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_provider text NOT NULL CHECK (auth_provider IN ('google', 'apple')),
  auth_subject text NOT NULL,
  nickname text NOT NULL CHECK (char_length(nickname) BETWEEN 3 AND 20),
  role text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'moderator')),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (auth_provider, auth_subject)
);

CREATE TABLE devices (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  name text NOT NULL,
  last_seen_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, id)
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL,
  device_id text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  FOREIGN KEY (user_id, device_id) REFERENCES devices ON DELETE CASCADE
);
CREATE INDEX sessions_device_index ON sessions (user_id, device_id);

-- A sign-in nonce is accepted once. Its row is needed only until its ID token expires.
CREATE TABLE used_nonces (
  nonce_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
