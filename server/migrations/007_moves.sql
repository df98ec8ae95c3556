-- Up Migration

-- In the order in which the fold applies moves with equal times.
CREATE TYPE move_type AS ENUM ('assignment', 'release', 'placement');

CREATE TABLE moves (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL REFERENCES workspaces,
  type move_type NOT NULL,
  barge_id uuid NOT NULL REFERENCES assets,
  vessel_id uuid REFERENCES assets CHECK ((vessel_id IS NULL) = (type = 'placement')),
  occurred_at timestamptz NOT NULL,
  lat double precision,
  lon double precision,
  recorded_by text NOT NULL,
  recorded_at timestamptz NOT NULL,
  voided_by text,
  voided_at timestamptz,
  -- The BargeState after this move, from which a later fold starts. NULL until it is computed.
  barge_state jsonb
);

INSERT INTO moves (id, workspace_id, type, barge_id, vessel_id, occurred_at, recorded_by, recorded_at)
SELECT id, workspace_id, 'assignment'::move_type, barge_id, vessel_id, assigned_at, assigned_by, assigned_at
FROM tow_assignments
UNION ALL
SELECT gen_random_uuid(), workspace_id, 'release', barge_id, vessel_id, released_at, released_by, released_at
FROM tow_releases;

DROP TABLE tow_releases;

CREATE INDEX moves_by_barge ON moves (barge_id, occurred_at, recorded_at, type, id);
CREATE INDEX moves_by_vessel ON moves (vessel_id, occurred_at, recorded_at, type, id);

-- These are set on last known positions only.
ALTER TABLE current_positions
  ADD COLUMN occurred_at timestamptz,
  ADD COLUMN is_approximate boolean,
  ADD COLUMN reported_by text;

UPDATE current_positions
SET occurred_at = (SELECT max(released_at) FROM tow_assignments WHERE barge_id = asset_id);

-- The moves since a barge's last ended assignment get its present position, so no barge moves.
UPDATE moves
SET barge_state = jsonb_build_object(
  'lastKnown', jsonb_build_object(
    'asset_id', asset_id, 'mmsi', mmsi, 'lat', known.lat, 'lon', known.lon,
    'sog_knots', sog_knots, 'cog_deg', cog_deg, 'heading_deg', heading_deg,
    'reported_at', to_char(reported_at AT TIME ZONE 'UTC', iso_format),
    'occurred_at', to_char(known.occurred_at AT TIME ZONE 'UTC', iso_format)
  ),
  'openAssignment', (
    SELECT to_jsonb(tow) - 'workspace_id'
      || jsonb_build_object('assigned_at', to_char(assigned_at AT TIME ZONE 'UTC', iso_format))
    FROM tow_assignments AS tow
    WHERE tow.barge_id = moves.barge_id AND released_at IS NULL AND assigned_at <= moves.occurred_at
  )
)
FROM current_positions AS known, (VALUES ('YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')) AS formats (iso_format)
WHERE known.asset_id = moves.barge_id AND moves.occurred_at >= known.occurred_at;
