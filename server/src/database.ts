import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const LOCK_TIMEOUT_MS = 3000;
const STATEMENT_TIMEOUT_MS = 30_000;
/** The client's own limit, for a database that has stopped answering. */
const QUERY_TIMEOUT_MS = 60_000;

/** The SQLSTATEs of a lock timeout, a statement timeout and a deadlock. */
const CONTENTION_CODES = ['55P03', '57014', '40P01'];

export type Database = Pick<pg.ClientBase, 'query'>;

/** Rows carry times as the API's timestamps, and 64-bit integers as numbers. */
function createTypeParsers(): pg.TypeOverrides {
  const { INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseDate: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(INT8, Number);
  types.setTypeParser(TIMESTAMPTZ, text => parseDate(text).toISOString());
  return types;
}

/** A connection outside the pool. TCP keepalive detects its loss while it only listens. */
export function createClient(databaseUrl: string): pg.Client {
  return new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: QUERY_TIMEOUT_MS,
  });
}

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Frees the workspace lock of a process that crashed without closing its connection.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    // With a year of rows, the planner spends 0.4 s compiling queries that run in 5 ms.
    options: '-c jit=off',
    types: createTypeParsers(),
  });
  // Without these listeners, a PostgreSQL restart would crash the process. The pool's own `error`
  // event covers only idle clients.
  pool.on('error', err => logger.debug({ err }, 'Removed an idle database connection'));
  pool.on('connect', client => {
    client.on('error', err => logger.warn({ err }, 'Lost a database connection'));
  });
  return pool;
}

export function isContentionError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && CONTENTION_CODES.includes(error.code ?? '');
}

export async function runTransaction<Result>(
  pool: pg.Pool,
  execute: (database: Database) => Promise<Result>,
  isolationLevel: 'READ COMMITTED' | 'REPEATABLE READ' = 'READ COMMITTED',
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query(`BEGIN ISOLATION LEVEL ${isolationLevel}`);
    const result = await execute(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

export async function queryRows<Row extends pg.QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const { rows } = await database.query<Row>(sql, values);
  return rows;
}

/** For a statement that always returns a row. */
export async function queryRow<Row extends pg.QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[],
): Promise<Row> {
  const [row] = await queryRows<Row>(database, sql, values);
  if (!row) throw new Error(`Expected a row from: ${sql}`);
  return row;
}

/** The column names of `Row`. A field that is added to `Row` and not here is a compile error. */
export function listColumns<Row>(columns: Record<keyof Row, true>): string[] {
  return Object.keys(columns);
}

/** The SET list of an ON CONFLICT clause that overwrites `columns`. */
export function formatReplacements(columns: string[]): string {
  return columns.map(column => `${column} = excluded.${column}`).join();
}
