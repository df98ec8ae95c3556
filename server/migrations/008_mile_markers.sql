-- Up Migration

-- Reference data for the whole server. Its one row is the reply of GET /mile-markers.
CREATE TABLE mile_markers (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  version text NOT NULL,
  waterways json NOT NULL
);
