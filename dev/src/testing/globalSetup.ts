import { checkPostgresConnection } from '../databases';

/** Stops the run with one message, instead of failing every test that needs the database. */
export async function setup(): Promise<void> {
  await checkPostgresConnection().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
