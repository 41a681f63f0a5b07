import {randomUUID} from 'node:crypto';

import {test as baseTest, expect} from '@playwright/test';

import {createPhone} from '../../__tests__/support/phones';
import {serveBuiltBundle} from '../../dev/services/previewBundle';
import {startPreviewServer} from '../../dev/services/previewServer';
import {startTemporaryBackend} from '../../dev/services/temporaryBackend';
import {createPhoneDriver} from './phoneDriver';

export const PHONE_VIEWPORT = {width: 390, height: 844};

// Chromium itself logs each 4xx response, also one that the app handles.
const HTTP_STATUS_LOG =
  /^Failed to load resource: the server responded with a status of/;

export const test = baseTest.extend({
  backend: [
    async ({}, use) => {
      const preview = await startPreviewServer({
        serveBundle: serveBuiltBundle,
        getBackend: () => backend,
      });
      const backend = await startTemporaryBackend({CORS_ORIGINS: preview.url});
      await use({...backend, previewUrl: preview.url});
      preview.stop();
      await backend.stop();
    },
    {scope: 'worker'},
  ],

  /** Opens a phone in Chromium, signed in if `displayName` is given. A console error or warning fails the test. */
  openPhone: async ({browser, backend}, use) => {
    const contexts = [];
    const problems = [];
    await use(
      async (
        displayName,
        {email = `${randomUUID()}@example.com`, deviceScaleFactor = 1} = {},
      ) => {
        const context = await browser.newContext({
          viewport: PHONE_VIEWPORT,
          deviceScaleFactor,
          permissions: ['clipboard-read', 'clipboard-write'],
        });
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', error =>
          problems.push(error.stack || error.message),
        );
        page.on('console', message => {
          if (
            ['error', 'warning'].includes(message.type()) &&
            !HTTP_STATUS_LOG.test(message.text())
          ) {
            problems.push(message.text());
          }
        });
        const phone = createPhoneDriver(page, email);
        await phone.launch(
          `${backend.previewUrl}/phone.html?phone=${randomUUID()}`,
        );
        if (displayName) {
          await phone.signIn(displayName);
        }
        return phone;
      },
    );
    await Promise.all(contexts.map(context => context.close()));
    expect(problems).toEqual([]);
  },

  /** Starts a client in Node: a contact whose screen the test does not look at. */
  createNodePhone: async ({backend}, use) => {
    const phones = [];
    await use(async (displayName, options) => {
      const phone = await createPhone(backend, displayName, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.dispose()));
  },
});

export {expect};
