-- Up Migration

-- Each colleague's request for a module stays open, with its own contact_info, until a withdrawal
-- closes all of them.
DROP INDEX one_open_interest;

-- A row that is newer than the open one was closed as redundant, not withdrawn. Reopening it lets
-- its id withdraw the company's request.
UPDATE module_interests AS later SET is_open = true
FROM module_interests AS earlier
WHERE earlier.is_open
  AND later.workspace_id = earlier.workspace_id
  AND later.module = earlier.module
  AND later.created_at > earlier.created_at;
