// `npm run dev`: the server, a mail sink, a fake model, Metro for phones, and the browser preview.
import {spawn} from 'node:child_process';
import path from 'node:path';

import {BUILD_DIRECTORY, ROOT_DIRECTORY} from './paths';
import {runScript} from './runScript';
import {DATABASE_URL, ensureDatabase} from './services/database';
import {startFakeModel} from './services/fakeModel';
import {startMailSink} from './services/mailSink';
import {createLiveBundleMiddleware} from './services/previewBundle';
import {startPreviewServer} from './services/previewServer';
import {startServerProcess} from './services/serverProcess';
import {TEST_LOGINS} from './testLogins';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 3000);

const startPhoneBundler = () => {
  const cli = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
  const child = spawn(
    process.execPath,
    [cli, 'start', '--host', '127.0.0.1', '--no-interactive'],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  process.once('exit', () => child.kill());
};

runScript(async () => {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => process.exit());
  }
  await ensureDatabase();
  const mailSink = await startMailSink();
  const {ASSISTANT_URL, ASSISTANT_MODEL} = process.env.ASSISTANT_URL
    ? process.env
    : (await startFakeModel()).environment;
  const server = await startServerProcess({
    DATABASE_URL,
    ASSISTANT_URL,
    ASSISTANT_MODEL,
    SMTP_URL: mailSink.url,
    BLOB_DIRECTORY: path.join(BUILD_DIRECTORY, 'blobs'),
    BIND_ADDRESS: process.env.BIND_ADDRESS ?? '127.0.0.1:8080',
    CORS_ORIGINS: `http://127.0.0.1:${PREVIEW_PORT},http://localhost:${PREVIEW_PORT}`,
  });
  server.child.stdout.pipe(process.stdout);
  startPhoneBundler();
  const preview = await startPreviewServer({
    port: PREVIEW_PORT,
    serveBundle: await createLiveBundleMiddleware(),
    getBackend: () => ({url: server.url, mailSink}),
  });

  console.log(
    `\nPreview  ${preview.url}\nServer   ${server.url}\nMetro    http://127.0.0.1:8081\n`,
  );
  console.log(
    'Test logins (the preview signs the first two in; codes appear in its inbox):',
  );
  Object.values(TEST_LOGINS).forEach(({displayName, email}) =>
    console.log(`  ${displayName}  ${email}`),
  );
});
