-- Up Migration

CREATE TYPE member_role AS ENUM ('admin', 'dispatcher', 'crew');

CREATE TABLE users (
  -- The subject of the identity provider's ID token.
  id text PRIMARY KEY,
  name text,
  email text
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id text NOT NULL REFERENCES users,
  last_used_at timestamptz NOT NULL DEFAULT now()
);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE workspaces (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  stale_minutes integer NOT NULL,
  stale_minutes_updated_at timestamptz,
  asset_count integer NOT NULL DEFAULT 0,
  last_substituted_time_ms bigint NOT NULL DEFAULT 0,
  -- Every write transaction increments this first, and stamps the rows that it writes.
  version bigint NOT NULL DEFAULT 1,
  -- The version at which this row, the members or the module interests last changed.
  records_version bigint NOT NULL DEFAULT 1,
  -- A phone that synced at a lower version must download everything again.
  min_sync_version bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 50);

CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL REFERENCES workspaces,
  user_id text NOT NULL UNIQUE REFERENCES users,
  role member_role NOT NULL,
  joined_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX members_by_workspace ON members (workspace_id);

CREATE VIEW member_profiles AS
SELECT members.*, users.name, users.email
FROM members
JOIN users ON users.id = members.user_id;

CREATE TABLE invites (
  code text PRIMARY KEY,
  workspace_id uuid NOT NULL REFERENCES workspaces,
  role member_role NOT NULL,
  expires_at timestamptz NOT NULL,
  created_by text NOT NULL REFERENCES users,
  used_by text REFERENCES users
);
