import type { Database } from '../database';

const FEED_LEASE_SECONDS = 10;

/** Takes or renews the right to store the feed's reports. False while another process has it. */
export async function acquireFeedLease(
  database: Database,
  feedUrl: string,
  processId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO feed_leases AS lease (feed_url, process_id, expires_at)
     VALUES ($1, $2, now() + make_interval(secs => $3))
     ON CONFLICT (feed_url) DO UPDATE
     SET process_id = excluded.process_id, expires_at = excluded.expires_at
     WHERE lease.process_id = excluded.process_id OR lease.expires_at < now()`,
    [feedUrl, processId, FEED_LEASE_SECONDS],
  );
  return rowCount === 1;
}

export async function releaseFeedLease(database: Database, processId: string): Promise<void> {
  await database.query('DELETE FROM feed_leases WHERE process_id = $1', [processId]);
}
