import assert from 'node:assert';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {BUILD_DIRECTORY, ROOT_DIRECTORY} from '../../dev/paths';
import {runReactNativeCli} from './reactNativeCli';

const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const FORBIDDEN_SOURCE =
  /^(dev|e2e|__tests__|benchmarks|node_modules[/\\](react-native-web|libsodium-wrappers))[/\\]/;

const checkBundle = platform => {
  const bundle = path.join(BUILD_DIRECTORY, `${platform}.jsbundle`);
  runReactNativeCli(
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
    ],
    {LANYARD_SERVER_URL: 'https://lanyard.example'},
  );
  const sources = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources.map(
    source => path.relative(ROOT_DIRECTORY, source),
  );
  assert(
    sources.includes('App.js'),
    `${platform} source map does not list App.js`,
  );
  assert.deepStrictEqual(
    sources.filter(source => FORBIDDEN_SOURCE.test(source)),
    [],
  );

  const hermesc = path.join(
    ROOT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  execFileSync(hermesc, [
    '-w',
    '-O0',
    '-emit-binary',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);
};

/** Checks that both release bundles build, hold no development code and compile for Hermes. */
export default () => {
  mkdirSync(BUILD_DIRECTORY, {recursive: true});
  ['android', 'ios'].forEach(checkBundle);
};
