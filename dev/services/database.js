import {randomUUID} from 'node:crypto';

import pg from 'pg';

import {PrerequisiteError} from '../runScript';

export const DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@127.0.0.1:5432/lanyard';

const replaceDatabaseName = name =>
  Object.assign(new URL(DATABASE_URL), {pathname: `/${name}`}).href;

/** Runs one statement on a new connection, and resolves with its rows. */
export const queryDatabase = async (connectionString, text, values) => {
  const client = new pg.Client({connectionString});
  await client.connect().catch(error => {
    throw new PrerequisiteError(
      `PostgreSQL is not reachable at ${new URL(connectionString).host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
};

const queryMaintenanceDatabase = (text, values) =>
  queryDatabase(replaceDatabaseName('postgres'), text, values);

/** Creates the database that DATABASE_URL names, if it is absent. */
export const ensureDatabase = async () => {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  const rows = await queryMaintenanceDatabase(
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rows.length === 0) {
    await queryMaintenanceDatabase(
      `CREATE DATABASE ${pg.escapeIdentifier(name)}`,
    );
  }
};

export const createTemporaryDatabase = async () => {
  const name = `lanyard_test_${randomUUID().replaceAll('-', '')}`;
  await queryMaintenanceDatabase(`CREATE DATABASE ${name}`);
  return {
    url: replaceDatabaseName(name),
    drop: () => queryMaintenanceDatabase(`DROP DATABASE ${name} WITH (FORCE)`),
  };
};
