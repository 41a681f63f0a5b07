import {randomUUID} from 'node:crypto';

import {test as baseTest, expect} from '@playwright/test';

import {createPhone, disposePhones} from '../../__tests__/support/phones';
import {serveBuiltBundle} from '../../dev/services/previewBundle';
import {startPreviewServer} from '../../dev/services/previewServer';
import {startTemporaryBackend} from '../../dev/services/temporaryBackend';
import {createPhoneDriver} from './phoneDriver';

export const PHONE_VIEWPORT = {width: 390, height: 844};

// Chromium itself logs each error response of the API, also one that the app handles.
const isApiStatusLog = (message, backend) =>
  message.location().url.startsWith(`${backend.url}/`) &&
  message.text().includes('the server responded with a status of');

export const test = baseTest.extend({
  /** The argument of `setGracePeriod` for the clock of each phone. */
  gracePeriodMs: [0, {option: true}],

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

  /** Makes an uncaught error, a console error or a warning in `page` fail the test. */
  failOnConsole: async ({backend}, use) => {
    const problems = [];
    await use(page => {
      page.on('pageerror', error =>
        problems.push(error.stack || error.message),
      );
      page.on('console', message => {
        if (
          ['error', 'warning'].includes(message.type()) &&
          !isApiStatusLog(message, backend)
        ) {
          problems.push(message.text());
        }
      });
    });
    expect(problems).toEqual([]);
  },

  /** Opens a phone in Chromium, signed in if `displayName` is given. */
  openPhone: async ({browser, backend, failOnConsole, gracePeriodMs}, use) => {
    const contexts = [];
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
        failOnConsole(page);
        const phone = createPhoneDriver(page, email);
        await phone.launch(
          `${backend.previewUrl}/phone.html?phone=${randomUUID()}`,
        );
        await phone.setGracePeriod(gracePeriodMs);
        if (displayName) {
          await phone.signIn(displayName);
        }
        return phone;
      },
    );
    await Promise.all(contexts.map(context => context.close()));
  },

  /** Starts a client in Node: a contact whose screen the test does not look at. */
  createNodePhone: async ({backend, gracePeriodMs}, use) => {
    const phones = [];
    await use(async (displayName, options) => {
      const phone = await createPhone(backend, displayName, options);
      phone.platform.clock.setGracePeriod(gracePeriodMs);
      phones.push(phone);
      return phone;
    });
    await disposePhones(phones);
  },
});

export {expect};
