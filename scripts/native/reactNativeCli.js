import {execFileSync} from 'node:child_process';
import path from 'node:path';

import {ROOT_DIRECTORY} from '../../dev/paths';

/** Runs `react-native` with `args`, and returns its standard output. */
export const runReactNativeCli = (args, environment) =>
  execFileSync(
    process.execPath,
    [path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js'), ...args],
    {
      cwd: ROOT_DIRECTORY,
      env: {...process.env, ...environment},
      encoding: 'utf8',
    },
  );
