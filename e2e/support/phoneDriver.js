import jsQR from 'jsqr';
import {PNG} from 'pngjs';

import {waitUntil} from '../../dev/waitUntil';

/** Runs in the page. A detached `element` has no computed opacity, so its result is false. */
const hasOpaqueAncestors = element => {
  let ancestor = element.parentElement;
  while (ancestor && getComputedStyle(ancestor).opacity === '1') {
    ancestor = ancestor.parentElement;
  }
  return ancestor === null;
};

/** Operates one phone in Chromium. Its locators skip screens that lie beneath the top one. */
export const createPhoneDriver = (page, email) => {
  /** Runs `task({client, platform, services}, argument)` in the page. A Node phone has the same method. */
  const runTask = async (task, argument) => {
    const handle = await page.evaluateHandle(() => ({
      ...window.phone,
      services: window.phone.client.services,
    }));
    return handle.evaluate(task, argument);
  };

  const phone = {
    page,
    email,
    run: runTask,

    /** Without `url`, restarts the app on the same storage. */
    launch: async (url = page.url()) => {
      await page.goto(url);
      await page.waitForFunction(() => window.phone);
    },
    signIn: async displayName => {
      await runTask(({signIn}, login) => signIn(login), {displayName, email});
      phone.id = await runTask(({services}) => services.selfId);
    },
    setOnline: isOnline =>
      runTask(({platform}, state) => platform.network.setState(state), {
        isOnline,
      }),
    setPermission: (name, status) =>
      runTask(
        ({platform}, args) => platform.permissions.setStatus(...args),
        [name, status],
      ),
    advanceClock: durationMs =>
      runTask(({platform}, value) => platform.clock.advance(value), durationMs),
    setGracePeriod: durationMs =>
      runTask(
        ({platform}, value) => platform.clock.setGracePeriod(value),
        durationMs,
      ),
    updateSettings: changes =>
      runTask(({client}, value) => client.updateSettings(value), changes),

    getButton: name => page.getByRole('button', {name, exact: true}),
    getField: name => page.getByRole('textbox', {name, exact: true}),
    getText: text => page.getByText(text).filter({visible: true}),
    getMessage: text =>
      page.getByTestId('message').filter({hasText: text, visible: true}),
    press: name => phone.getButton(name).click(),
    /** Waits for the fade-in, during which the button can move between mousedown and mouseup. */
    pressInDialog: async name => {
      const button = page
        .getByRole('dialog')
        .getByRole('button', {name, exact: true});
      await waitUntil(() => button.evaluate(hasOpaqueAncestors));
      await button.click();
    },
    toggleSwitch: name => page.getByRole('switch', {name}).click(),
    openTab: name => page.getByRole('tab', {name}).click(),
    openChat: title => phone.press(new RegExp(`^${title},`)),
    sendText: async text => {
      await phone.getField('Message').fill(text);
      await phone.press('Send');
    },

    /** Holds `locator` until its menu opens. */
    longPress: async locator => {
      await locator.hover();
      await page.mouse.down();
      await page.getByRole('dialog').waitFor();
      await page.mouse.up();
    },
    /** Answers the file chooser that `openPicker` opens with `samples`, each `{name, mime, bytes}`. */
    chooseFiles: async (samples, openPicker) => {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        openPicker(),
      ]);
      await fileChooser.setFiles(
        samples.map(({name, mime, bytes}) => ({
          name,
          mimeType: mime,
          buffer: bytes,
        })),
      );
    },

    /** Decodes a screenshot of the QR code that has the accessibility label `name`, once its screen has faded in. */
    readQrCode: name =>
      waitUntil(async () => {
        const {data, width, height} = PNG.sync.read(
          await page.getByRole('img', {name}).screenshot(),
        );
        return jsQR(new Uint8ClampedArray(data), width, height)?.data;
      }),
    showCodeToCamera: async text => {
      await page.getByTestId('camera').waitFor();
      await runTask(({platform}, code) => platform.camera.showCode(code), text);
    },
  };
  return phone;
};

const waitForDelivery = (phone, peer) =>
  waitUntil(() =>
    phone.run(
      ({services}, id) => !services.outbox.listRecipientIds().includes(id),
      peer.id,
    ),
  );

/** Makes two phones, in Chromium or in Node, each other's contacts without using their screens. */
export const exchangeLinks = async (first, second) => {
  for (const [phone, peer] of [
    [first, second],
    [second, first],
  ]) {
    const link = await peer.run(({services}) => services.contacts.getOwnLink());
    await phone.run(
      ({services}, text) => services.contacts.addFromLink(text),
      link,
    );
    await waitForDelivery(phone, peer);
  }
  await waitForDelivery(first, second);
};
