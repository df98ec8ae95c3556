-- Up Migration

ALTER TABLE change_results ADD COLUMN superseded_fields text[];
