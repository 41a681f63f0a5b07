import {once} from 'node:events';
import path from 'node:path';

import express from 'express';

import {createFakeWifi} from '../node/wifi';
import {ROOT_DIRECTORY} from '../paths';
import {seedPhones} from '../seed/seedPhones';
import {startWifiBridge} from './wifiBridge';

const FILES = {
  '/icons.ttf':
    'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
  '/libsodium.mjs': 'node_modules/libsodium/dist/modules-esm/libsodium.mjs',
  '/libsodium-wrappers.mjs':
    'node_modules/libsodium-wrappers/dist/modules-esm/libsodium-wrappers.mjs',
  '/logo.svg': 'src/assets/logo.svg',
};

/** Serves the preview on loopback. `getBackend()` returns `{url, mailSink}`. */
export const startPreviewServer = async ({
  port = 0,
  serveBundle,
  getBackend,
}) => {
  const wifiBridge = await startWifiBridge(createFakeWifi());
  const app = express();
  app.use(express.static(path.join(ROOT_DIRECTORY, 'dev/preview/public')));
  for (const [route, file] of Object.entries(FILES)) {
    app.get(route, (request, response) =>
      response.sendFile(file, {root: ROOT_DIRECTORY}),
    );
  }
  app.get('/config', (request, response) =>
    response.json({serverUrl: getBackend().url}),
  );
  app.get('/mail', (request, response) =>
    response.json(getBackend().mailSink.messages),
  );
  app.get('/wifi', (request, response) =>
    response.json(wifiBridge.addStation()),
  );
  app.post('/seed', async (request, response) =>
    response.json(await seedPhones(getBackend())),
  );
  app.get(/\.(bundle|map)$/, serveBundle);

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => {
      server.close();
      server.closeAllConnections();
    },
  };
};
