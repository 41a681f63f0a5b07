import {spawnSync} from 'node:child_process';
import path from 'node:path';

import {SERVER_DIRECTORY} from '../paths';
import {PrerequisiteError} from '../runScript';

/**
 * Builds the server, with cargo's progress visible, and returns the binary's
 * path. The path is exported to child processes, which then skip the build.
 */
export const buildServerBinary = () => {
  if (process.env.LANYARD_SERVER_BINARY) {
    return process.env.LANYARD_SERVER_BINARY;
  }
  const {error, status, stdout} = spawnSync(
    'cargo',
    [
      'build',
      '--locked',
      '--message-format=json-render-diagnostics',
      '--manifest-path',
      path.join(SERVER_DIRECTORY, 'Cargo.toml'),
    ],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  if (error) {
    throw new PrerequisiteError('Rust is missing: `cargo` is not on PATH.');
  }
  if (status !== 0) {
    throw new Error(`cargo build exited with status ${status}`);
  }
  const messages = stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  process.env.LANYARD_SERVER_BINARY = messages.findLast(
    message => message.executable,
  ).executable;
  return process.env.LANYARD_SERVER_BINARY;
};
