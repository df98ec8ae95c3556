-- Up Migration

-- Vessels sort first, so that a sync delivers them before the barges.
CREATE TYPE asset_type AS ENUM ('vessel', 'barge');

CREATE TABLE assets (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL REFERENCES workspaces,
  type asset_type NOT NULL,
  number text NOT NULL,
  name text,
  mmsi text,
  notes text NOT NULL,
  field_times jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  version bigint NOT NULL,
  -- Unlike unique indexes, these are checked after the statement, so two assets can swap numbers.
  EXCLUDE (workspace_id WITH =, number WITH =) WHERE (deleted_at IS NULL) DEFERRABLE,
  EXCLUDE (mmsi WITH =, workspace_id WITH =) WHERE (deleted_at IS NULL AND mmsi IS NOT NULL) DEFERRABLE
);

CREATE INDEX assets_in_page_order ON assets (workspace_id, type, id);
CREATE INDEX assets_by_version ON assets (workspace_id, version);

CREATE TABLE mmsi_changes (
  workspace_id uuid NOT NULL REFERENCES workspaces,
  vessel_id uuid NOT NULL REFERENCES assets,
  previous_mmsi text NOT NULL,
  changed_at timestamptz NOT NULL
);

CREATE INDEX mmsi_changes_by_vessel ON mmsi_changes (vessel_id, changed_at);

CREATE TABLE tow_assignments (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL REFERENCES workspaces,
  barge_id uuid NOT NULL REFERENCES assets,
  vessel_id uuid NOT NULL REFERENCES assets,
  assigned_by text NOT NULL,
  assigned_at timestamptz NOT NULL,
  released_by text,
  released_at timestamptz CHECK (released_at >= assigned_at)
);

CREATE UNIQUE INDEX one_open_assignment ON tow_assignments (barge_id) WHERE released_at IS NULL;
CREATE INDEX tow_assignments_by_barge ON tow_assignments (barge_id, assigned_at, id);
CREATE INDEX tow_assignments_by_vessel ON tow_assignments (vessel_id, released_at);

-- A drop has its own row, because it can arrive before the assignment that it ends.
CREATE TABLE tow_releases (
  workspace_id uuid NOT NULL REFERENCES workspaces,
  barge_id uuid NOT NULL REFERENCES assets,
  vessel_id uuid NOT NULL REFERENCES assets,
  released_by text NOT NULL,
  released_at timestamptz NOT NULL,
  PRIMARY KEY (barge_id, vessel_id, released_at, released_by)
);

CREATE TABLE change_results (
  workspace_id uuid NOT NULL REFERENCES workspaces,
  id uuid NOT NULL,
  status integer NOT NULL,
  code text,
  message text,
  PRIMARY KEY (workspace_id, id)
);
