-- Up Migration

-- Neither table names a user, because the vendor reads both.

CREATE TABLE feedback (
  workspace_id uuid NOT NULL REFERENCES workspaces,
  id uuid NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (workspace_id, id)
);

-- A withdrawn or redundant request keeps a closed row, so that a replay of it opens nothing.
CREATE TABLE module_interests (
  workspace_id uuid NOT NULL REFERENCES workspaces,
  id uuid NOT NULL,
  module text NOT NULL,
  is_open boolean NOT NULL,
  contact_info text CHECK (is_open OR contact_info IS NULL),
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (workspace_id, id)
);

CREATE UNIQUE INDEX one_open_interest ON module_interests (workspace_id, module) WHERE is_open;
