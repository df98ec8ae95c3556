-- Up Migration

-- Wakes the waiting syncs at the commit. PostgreSQL sends equal notifications of a transaction once.
CREATE FUNCTION notify_workspace_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'assets' THEN
    PERFORM pg_notify('workspace_changes', NEW.workspace_id || ' ' || NEW.version);
  ELSE
    PERFORM pg_notify('workspace_changes', NEW.id || ' ' || NEW.version);
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER notify_asset_change AFTER INSERT OR UPDATE OF version ON assets
FOR EACH ROW EXECUTE FUNCTION notify_workspace_change();

CREATE TRIGGER notify_records_change AFTER UPDATE OF records_version ON workspaces
FOR EACH ROW WHEN (NEW.records_version <> OLD.records_version)
EXECUTE FUNCTION notify_workspace_change();
