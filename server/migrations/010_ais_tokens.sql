-- Up Migration

CREATE TABLE ais_tokens (
  workspace_id uuid PRIMARY KEY REFERENCES workspaces,
  token_hash bytea NOT NULL UNIQUE
);
