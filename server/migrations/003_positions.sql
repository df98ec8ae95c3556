-- Up Migration

-- These tables have no foreign keys: a check for each row would dominate the cost of AIS ingest,
-- and neither assets nor workspaces are ever deleted.

CREATE TABLE positions (
  id bigint GENERATED ALWAYS AS IDENTITY (CACHE 1000),
  workspace_id uuid NOT NULL,
  asset_id uuid NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  sog_knots double precision,
  cog_deg double precision,
  reported_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  heading_deg integer,
  is_suspect boolean NOT NULL,
  mmsi text NOT NULL,
  PRIMARY KEY (asset_id, reported_at)
);

-- A vessel's latest position, or a barge's last known one.
CREATE TABLE current_positions (
  asset_id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL,
  mmsi text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  sog_knots double precision,
  cog_deg double precision,
  heading_deg integer,
  reported_at timestamptz NOT NULL,
  -- The version at which the position or the vessel's track last changed.
  version bigint NOT NULL
) WITH (fillfactor = 50);

CREATE TABLE track_points (
  workspace_id uuid NOT NULL,
  asset_id uuid NOT NULL,
  mmsi text NOT NULL,
  bucket integer NOT NULL,
  epoch_seconds bigint NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (asset_id, mmsi, bucket)
);

-- Names the one server process that stores a feed's reports.
CREATE TABLE feed_leases (
  feed_url text PRIMARY KEY,
  process_id uuid NOT NULL,
  expires_at timestamptz NOT NULL
);
