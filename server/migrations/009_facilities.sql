-- Up Migration

CREATE TABLE facilities (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL REFERENCES workspaces,
  name text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  radius_miles double precision NOT NULL,
  field_times jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz
);

CREATE INDEX facilities_by_workspace ON facilities (workspace_id) WHERE deleted_at IS NULL;
