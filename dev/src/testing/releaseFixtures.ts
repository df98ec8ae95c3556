import { readFileSync } from 'node:fs';
import path from 'node:path';

import { escapeIdentifier, type Pool } from 'pg';

import { MemoryStorage } from '../standIns/MemoryStorage';
import { HeadlessPhone } from './HeadlessPhone';
import { TestClient } from './TestClient';
import { startServerDependencies, startTestServer, type TestServer } from './testServer';

// Release 1.0.0 wrote these files. Never regenerate them with newer code.
const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../../fixtures/1.0.0');
const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../../../server/migrations');
const ADMIN_USER_ID = 'admin';

/** Ten minutes after the newest change in the fixtures. */
export const FIXTURE_TIME = '2026-12-01T12:00:00.000Z';

/** Rows by table name, in an order that satisfies the foreign keys. */
type DatabaseFixture = Record<string, object[]> & { migrations: { name: string }[] };

interface PhoneFixture {
  token: string;
  storage: Record<string, string>;
}

function readFixture<Fixture>(fileName: string): Fixture {
  return JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8'));
}

export const FIXTURE_ROWS = readFixture<DatabaseFixture>('database.json');
const PHONE_FIXTURE = readFixture<PhoneFixture>('phone.json');
const ASSET_IDS = readFixture<Record<string, string>>('assetIds.json');

export function getFixtureAsset(assetNumber: string): { id: string } {
  const id = ASSET_IDS[assetNumber];
  if (!id) throw new Error(`assetIds.json has no asset with number "${assetNumber}"`);
  return { id };
}

async function loadDatabaseFixture(pool: Pool): Promise<void> {
  // The layout that node-pg-migrate created for release 1.0.0.
  await pool.query(
    `CREATE TABLE migrations (
       id serial PRIMARY KEY, name varchar(255) NOT NULL, run_on timestamp NOT NULL
     )`,
  );
  for (const { name } of FIXTURE_ROWS.migrations) {
    await pool.query(readFileSync(path.join(MIGRATION_DIRECTORY, `${name}.sql`), 'utf8'));
  }
  for (const [tableName, rows] of Object.entries(FIXTURE_ROWS)) {
    const table = escapeIdentifier(tableName);
    await pool.query(
      `INSERT INTO ${table} OVERRIDING SYSTEM VALUE
       SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
      [JSON.stringify(rows)],
    );
  }
  // An INSERT with an explicit `id` does not advance the column's sequence.
  await pool.query(
    `SELECT setval('migrations_id_seq', max(id)) FROM migrations;
     SELECT setval('positions_id_seq', max(id)) FROM positions`,
  );
  // A session expires 30 days after `last_used_at`.
  await pool.query('UPDATE sessions SET last_used_at = now()');
}

/** The current server, started on the database of release 1.0.0, which it migrates. */
export async function startUpgradedServer(): Promise<TestServer> {
  const dependencies = await startServerDependencies();
  await loadDatabaseFixture(dependencies.pool);
  const server = await startTestServer(dependencies.settings);
  return {
    ...server,
    ...dependencies,
    async stop() {
      await server.stop();
      await dependencies.stop();
    },
  };
}

/** The workspace's admin, with the session token that release 1.0.0 issued. */
export function createFixtureAdmin(apiUrl: string): TestClient {
  const admin = new TestClient(apiUrl, ADMIN_USER_ID);
  admin.token = PHONE_FIXTURE.token;
  return admin;
}

/** The current app, started offline on the storage and keychain of release 1.0.0. */
export async function startUpgradedPhone(apiUrl: string): Promise<HeadlessPhone> {
  const phone = new HeadlessPhone(apiUrl, ADMIN_USER_ID);
  phone.device.storage = new MemoryStorage(new Map(Object.entries(PHONE_FIXTURE.storage)));
  phone.device.secrets = new Map([['session', PHONE_FIXTURE.token]]);
  await phone.restartApp();
  phone.setOnline(false);
  return phone;
}
