// Runs `cargo test`, whose `#[sqlx::test]` needs the database in DATABASE_URL to exist.
import {spawnSync} from 'node:child_process';

import {SERVER_DIRECTORY} from '../dev/paths';
import {runScript} from '../dev/runScript';
import {DATABASE_URL, ensureDatabase} from '../dev/services/database';
import {buildServerBinary} from '../dev/services/serverBinary';

runScript(async () => {
  await ensureDatabase();
  buildServerBinary();
  const {status} = spawnSync(
    'cargo',
    ['test', '--locked', ...process.argv.slice(2)],
    {
      cwd: SERVER_DIRECTORY,
      env: {...process.env, DATABASE_URL},
      stdio: 'inherit',
    },
  );
  process.exitCode = status ?? 1;
});
