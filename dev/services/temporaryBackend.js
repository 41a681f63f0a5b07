import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {createTemporaryDatabase, queryDatabase} from './database';
import {startFakeModel} from './fakeModel';
import {startMailSink} from './mailSink';
import {startRestartableServer} from './serverProcess';

/** The real server with its own database, blob directory, mail sink and fake model, for tests and benchmarks. */
export const startTemporaryBackend = async (overrides = {}) => {
  const database = await createTemporaryDatabase();
  const mailSink = await startMailSink();
  const model = await startFakeModel();
  const blobDirectory = await mkdtemp(path.join(tmpdir(), 'lanyard-blobs-'));
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: mailSink.url,
    BLOB_DIRECTORY: blobDirectory,
    ...model.environment,
    ...overrides,
  };
  const server = await startRestartableServer(environment);

  const runQuery = (text, values) => queryDatabase(database.url, text, values);

  return {
    ...server,
    environment,
    mailSink,
    model,
    blobDirectory,
    query: runQuery,

    /** Returns every row of every table as text, with `bytea` values decoded. */
    dumpDatabase: async () => {
      const tables = await runQuery(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
      );
      const values = [];
      for (const {tablename} of tables) {
        values.push(
          (await runQuery(`TABLE ${tablename}`))
            .flatMap(Object.values)
            .join('\n'),
        );
      }
      return values.join('\n');
    },

    stop: async () => {
      await server.stop();
      await mailSink.stop();
      model.stop();
      await database.drop();
      await rm(blobDirectory, {recursive: true});
    },
  };
};
