import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {createConnectMiddleware, loadConfig, runBuild} from 'metro';

import {BUILD_DIRECTORY, ROOT_DIRECTORY} from '../paths';

const BUNDLE_NAME = 'preview.js';

const loadPreviewConfig = () =>
  loadConfig({
    config: path.join(ROOT_DIRECTORY, 'dev/preview/metro.config.js'),
  });

/** Returns middleware that bundles the current source at each page load. */
export const createLiveBundleMiddleware = async () =>
  (await createConnectMiddleware(await loadPreviewConfig())).middleware;

export const buildPreviewBundle = async () => {
  const {code} = await runBuild(await loadPreviewConfig(), {
    entry: 'dev/preview/index.js',
    platform: 'web',
    dev: false,
    minify: false,
  });
  await mkdir(BUILD_DIRECTORY, {recursive: true});
  await writeFile(path.join(BUILD_DIRECTORY, BUNDLE_NAME), code);
};

/** Middleware that serves the output of `buildPreviewBundle`. */
export const serveBuiltBundle = (request, response) =>
  response.sendFile(BUNDLE_NAME, {root: BUILD_DIRECTORY});
