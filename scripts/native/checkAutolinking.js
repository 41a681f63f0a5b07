import assert from 'node:assert';
import {readdirSync} from 'node:fs';
import path from 'node:path';

import {ROOT_DIRECTORY} from '../../dev/paths';
import {dependencies} from '../../package.json';
import {runReactNativeCli} from './reactNativeCli';

const hasNativeCode = name =>
  name !== 'react-native' &&
  readdirSync(path.join(ROOT_DIRECTORY, 'node_modules', name)).some(file =>
    file.endsWith('.podspec'),
  );

/** Checks that both platforms link every dependency that has native code. */
export default () => {
  const config = JSON.parse(runReactNativeCli(['config']));
  for (const name of Object.keys(dependencies).filter(hasNativeCode)) {
    for (const platform of ['android', 'ios']) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
  }
};
