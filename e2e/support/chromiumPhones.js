// Phones in Chromium for code that runs outside Playwright's test runner.
import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';

import {chromium} from '@playwright/test';

import {ROOT_DIRECTORY} from '../../dev/paths';
import {serveBuiltBundle} from '../../dev/services/previewBundle';
import {startPreviewServer} from '../../dev/services/previewServer';
import {startTemporaryBackend} from '../../dev/services/temporaryBackend';
import {CHROMIUM_LAUNCH_OPTIONS} from './chromium';
import {createPhoneDriver} from './phoneDriver';

// Metro's file map fails inside Jest's sandbox, so the build gets a process of its own.
const buildPreview = () =>
  execFileSync(
    process.execPath,
    ['-r', './dev/register.js', 'e2e/support/buildPreview.js'],
    {cwd: ROOT_DIRECTORY},
  );

/** Starts a backend with `serverEnvironment`, and a signed-in phone for each of `displayNames`. */
export const startChromiumPhones = async (displayNames, serverEnvironment) => {
  buildPreview();
  const preview = await startPreviewServer({
    serveBundle: serveBuiltBundle,
    getBackend: () => backend,
  });
  const backend = await startTemporaryBackend({
    ...serverEnvironment,
    CORS_ORIGINS: preview.url,
  });
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const phones = [];
  for (const displayName of displayNames) {
    const page = await browser.newPage({viewport: {width: 390, height: 844}});
    const phone = createPhoneDriver(page, `${randomUUID()}@example.com`);
    await phone.launch(`${preview.url}/phone.html?phone=${randomUUID()}`);
    await phone.signIn(displayName);
    phones.push(phone);
  }
  return {
    phones,
    backend,
    stop: async () => {
      await browser.close();
      preview.stop();
      await backend.stop();
    },
  };
};
