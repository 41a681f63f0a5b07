import {execFile} from 'node:child_process';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {userInfo} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

const runProgram = promisify(execFile);
// PostgreSQL refuses to run as root.
const NOBODY = {uid: 65534, gid: 65534};

/** A PostgreSQL server that a test may stop. It listens only on a Unix socket. */
export const startPostgresCluster = async () => {
  // TMPDIR can be private to its user, or too long for a socket path.
  const directory = await mkdtemp('/tmp/lanyard-postgres-');
  const {uid, gid} = process.getuid() === 0 ? NOBODY : userInfo();
  await chown(directory, uid, gid);
  const {stdout: binaryDirectory} = await runProgram('pg_config', ['--bindir']);
  const runControlCommand = (...args) =>
    runProgram(path.join(binaryDirectory.trim(), 'pg_ctl'), args, {
      cwd: directory,
      env: {PGDATA: 'data'},
      uid,
      gid,
    });
  const startServer = () =>
    runControlCommand('start', '-l', 'log', '-o', `-h '' -k ${directory}`);
  const crashServer = () => runControlCommand('stop', '--mode=immediate');

  await runControlCommand('init', '-o', '-U postgres -A trust -E UTF8 -N');
  await startServer();
  return {
    url: `postgres://postgres@localhost/postgres?host=${directory}`,
    start: startServer,
    /** Stops without a checkpoint, so the next start recovers from the WAL. */
    crash: crashServer,
    dispose: async () => {
      await crashServer();
      await rm(directory, {recursive: true});
    },
  };
};
