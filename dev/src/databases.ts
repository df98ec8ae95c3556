import { randomBytes } from 'node:crypto';

import pg from 'pg';

const POSTGRES_URL =
  process.env.DEV_POSTGRES_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const CONNECTION_TIMEOUT_MS = 5000;

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

async function runAdminQuery(sql: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: POSTGRES_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: Error) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message}). ` +
        'Start it, or set DEV_POSTGRES_URL to postgres://user:password@host:port/postgres, ' +
        'with a user who may create databases.',
    );
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function checkPostgresConnection(): Promise<void> {
  await runAdminQuery('SELECT 1');
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await runAdminQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return url.href;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `towboard_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(name),
    async drop() {
      await runAdminQuery(`DROP DATABASE ${name}`);
    },
  };
}
