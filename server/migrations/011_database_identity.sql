-- Up Migration

-- Has one row. A restore changes the table's OID and the row's xmin, but not these copies of them.
CREATE TABLE database_identity (
  table_oid oid NOT NULL,
  transaction_id xid NOT NULL DEFAULT pg_current_xact_id()::xid
);

INSERT INTO database_identity (table_oid) VALUES ('database_identity'::regclass);
